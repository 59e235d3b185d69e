import { LANGUAGES } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Card, Dashes } from '../../components/Card';
import { Choice } from '../../components/form/ChoiceField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { LOCK_MINUTES } from '../../constants/phone';
import { usePreferences, useServices } from '../../context/ServicesContext';

const APPEARANCES = ['system', 'light', 'dark'];

export function PreferencesCard() {
  const { t } = useTranslation();
  const { prefer, chooseLanguage } = useServices();
  const { language, appearance, sharedPhone } = usePreferences();
  return (
    <Card>
      <Choice
        label={t('fields.language')}
        texts="language"
        options={LANGUAGES}
        value={language}
        setValue={chooseLanguage}
      />
      <Choice
        label={t('profile.appearance')}
        texts="appearance"
        options={APPEARANCES}
        value={appearance}
        setValue={(chosen) => prefer({ appearance: chosen })}
      />
      <Dashes />
      <SwitchRow
        title={t('profile.shared')}
        detail={t('profile.sharedHint', { n: LOCK_MINUTES })}
        value={sharedPhone}
        onChange={(on) => prefer({ sharedPhone: on })}
      />
    </Card>
  );
}
