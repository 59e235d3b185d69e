import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { shallowEqual } from 'react-redux';
import { useFeedback } from '../../utils/useFeedback';
import { Icon } from '../Icon';
import { Words } from '../Words';
import { useRevealedBy } from './FaultFinder';

const stateOf = (form, name) => ({
  value: form.values[name],
  fault: form.errors[name],
  refusal: name in form.refusal && form.refusal,
});

/** What a control needs of its form. The label is the field's own unless one is given. */
export function useField({ form, name, label }) {
  const { t } = useTranslation();
  return {
    label: label ?? t(`fields.${name}`),
    ...stateOf(form, name),
    setValue: (value) => form.setFieldValue(name, value),
  };
}

const partOf = ({ form, ...props }) => ({ ...props, ...stateOf(form, props.name) });

/** Spares a control from being drawn again at each keystroke in another field. */
export const control = (Control) =>
  memo(Control, (before, after) => shallowEqual(partOf(before), partOf(after)));

/** A control with its label above, and its fault or hint below. */
export function Field({ label, fault, refusal, hint, optional, children }) {
  const { t } = useTranslation();
  const { faultText } = useFeedback();
  const view = useRevealedBy(refusal);
  useAnnouncement(fault && `${label}: ${faultText(fault)}`);
  return (
    <View ref={view} collapsable={false} className="gap-1.5">
      <Words look="label" className="px-1">
        {label}
        {optional && <Words look="small" tone="soft">{` ${t('common.optional')}`}</Words>}
      </Words>
      {children}
      {fault ? (
        <View role="alert" className="flex-row items-center gap-1.5 px-1">
          <Icon name="alert-circle" tone="danger" size={17} />
          <Words look="label" tone="danger" className="flex-1">
            {faultText(fault)}
          </Words>
        </View>
      ) : (
        Boolean(hint) && (
          <Words look="small" tone="soft" className="px-1">
            {hint}
          </Words>
        )
      )}
    </View>
  );
}

/** The classes of the pill around a control. */
export function wellOf(fault, focused) {
  const resting = focused ? 'border-accent' : 'border-edge';
  return `min-h-12 flex-row items-center rounded-3xl border bg-card ${fault ? 'border-danger' : resting}`;
}
