import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFeedback } from '../utils/useFeedback';
import { Button } from './Button';
import { Icon, TINTS } from './Icon';
import { Words } from './Words';

const ICONS = {
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
  accent: 'checkmark-circle',
};

/** A tinted remark within a page. */
export function Remark({ tone = 'info', icon = ICONS[tone], title, text, children }) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`flex-row gap-2.5 rounded-2xl p-3.5 ${TINTS[tone]}`}
    >
      <Icon name={icon} tone={tone} size={20} />
      <View className="flex-1 gap-1">
        {Boolean(title) && (
          <Words look="heading" tone={tone}>
            {title}
          </Words>
        )}
        {Boolean(text) && <Words tone={tone}>{text}</Words>}
        {children}
      </View>
    </View>
  );
}

/** What fills a page that has nothing else to show. */
export function Notice({ icon, tone = 'accent', title, hint, children }) {
  return (
    <View className="items-center gap-3 px-6 py-6">
      {icon && (
        <View className={`h-20 w-20 items-center justify-center rounded-full ${TINTS[tone]}`}>
          <Icon name={icon} tone={tone} size={36} />
        </View>
      )}
      <View className="w-full max-w-md gap-1">
        <Words look="heading" className="text-center">
          {title}
        </Words>
        {Boolean(hint) && (
          <Words tone="soft" className="text-center">
            {hint}
          </Words>
        )}
      </View>
      {children}
    </View>
  );
}

export function FailureNotice({ failure, onRetry }) {
  const { t } = useTranslation();
  const { failureText } = useFeedback();
  const refused = failure.status === 403;
  return (
    <Notice
      icon={refused ? 'lock-closed-outline' : 'cloud-offline-outline'}
      tone="warning"
      title={failureText(failure).replace('. ', '.\n')}
      hint={failure.code === 'no_access' && t('letter.noAccessHint')}
    >
      {!refused && <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}
    </Notice>
  );
}
