import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { control, useField } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerField';
import { PickRow } from '../../components/Row';
import { SearchBox } from '../../components/SearchBox';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { Pending } from '../../components/Skeletons';
import { Words } from '../../components/Words';
import { indentOf, unitTree } from '../../utils/unitTree';
import { matchesSearch } from '../../utils/words';
import { useOtherUnits } from '../Letters/useOtherUnits';
import { fewNames } from '../Letters/wording';

const UnitsSheet = sheetOf(
  ({ name }) => `fields.${name}`,
  function UnitChoice({ chosen, onChange, onClose }) {
    const { t } = useTranslation();
    const { units, query } = useOtherUnits();
    const [search, setSearch] = useState();
    if (!units)
      return (
        <SheetBody>
          <Pending query={query} cards={1} />
        </SheetBody>
      );

    const everyId = units.map(({ id }) => id);
    const rows = unitTree(units).filter(({ name, code }) => matchesSearch([name, code], search));
    const allChosen = (ids) => ids.every((id) => chosen.includes(id));
    // A unit that has closed since it was chosen falls away here.
    const others = (ids) => chosen.filter((id) => !ids.includes(id) && everyId.includes(id));
    const toggle = (ids) => () => onChange(allChosen(ids) ? others(ids) : [...others(ids), ...ids]);

    return (
      <SheetBody
        top={<SearchBox onCard label={t('units.search')} pause={0} onSearch={setSearch} />}
        actions={<Button label={t('units.chosen', { n: chosen.length })} onPress={onClose} />}
      >
        {!rows.length && (
          <Words tone="soft">{t(units.length ? 'search.nothing' : 'units.askAdmin')}</Words>
        )}
        <View>
          {!search && units.length > 1 && (
            <PickRow title={t('units.all')} chosen={allChosen(everyId)} onPress={toggle(everyId)} />
          )}
          {rows.map((unit) => (
            <View
              key={unit.id}
              className="flex-row items-center gap-2"
              style={search ? undefined : indentOf(unit)}
            >
              <PickRow
                title={unit.name}
                detail={unit.code}
                chosen={allChosen([unit.id])}
                onPress={toggle([unit.id])}
              />
              {unit.branch.length > 1 && (
                <Chip
                  label={t('units.branch')}
                  spoken={`${t('units.branch')}: ${unit.name}`}
                  chosen={allChosen(unit.branch)}
                  onPress={toggle(unit.branch)}
                />
              )}
            </View>
          ))}
        </View>
      </SheetBody>
    );
  },
);

/** A field whose value is a list of units. */
export const UnitsField = control(function UnitsField({ form, name, optional }) {
  const { t } = useTranslation();
  const field = useField({ form, name });
  const { units } = useOtherUnits();
  const [open, setOpen] = useState(false);
  const names = field.value.map((id) => units?.find((unit) => unit.id === id)?.name ?? '…');
  return (
    <PickerField
      field={{ ...field, optional }}
      icon="business-outline"
      text={fewNames(names, t)}
      prompt={t('units.choose')}
      onOpen={() => setOpen(true)}
    >
      {open && (
        <UnitsSheet
          name={name}
          chosen={field.value}
          onChange={field.setValue}
          onClose={() => setOpen(false)}
        />
      )}
    </PickerField>
  );
});
