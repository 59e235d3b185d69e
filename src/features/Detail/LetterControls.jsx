import { isConfidential, isRegistered } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MoreMenu } from '../../components/MoreMenu';
import { OfflineReason } from '../../components/PageBody';
import { useUser } from '../../context/ServicesContext';

// The server says which actions a user has. These tables say only how each is offered.

/** The last of those that a letter has is its main button. */
const BUTTONS = {
  reply: { offline: true },
  edit: { offline: true, icon: 'create-outline' },
  read: { icon: 'mail-open-outline' },
  take_back: { quiet: true },
  unarchive: { quiet: true },
  archive: { icon: 'archive-outline' },
  return: {},
  dispose: { icon: 'arrow-redo' },
  done: { icon: 'checkmark-circle' },
  submit: { icon: 'arrow-up-circle' },
  approve: { icon: 'paper-plane' },
};

/** A letter that came back, or is for no one yet, is to be edited before it goes on. */
const needsEditing = (letter) =>
  letter.state === 'returned' || !(letter.external_addressee || letter.recipients.length);

export function buttonsOf(letter) {
  const offered = Object.keys(BUTTONS).filter((action) => letter.actions.includes(action));
  return offered.includes('edit') && needsEditing(letter)
    ? [...offered.filter((action) => action !== 'edit'), 'edit']
    : offered;
}

export function LetterButtons({ actions, run, quiet }) {
  const { t } = useTranslation();
  return (
    <>
      {actions.length > 0 && <OfflineReason />}
      {actions.map((action, place) => {
        const main = place === actions.length - 1 && !quiet && !BUTTONS[action].quiet;
        return (
          <Button
            key={action}
            label={t(`actions.${action}`)}
            icon={main ? BUTTONS[action].icon : undefined}
            look={main ? 'main' : 'quiet'}
            needsServer={!BUTTONS[action].offline}
            grow
            onPress={run[action]}
          />
        );
      })}
    </>
  );
}

export function LetterMenus({ letter, run }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const may = (action) => letter.actions.includes(action);
  const item = (action, icon, more) => ({
    label: t(`actions.${action}`),
    icon,
    needsServer: true,
    onPress: run[action],
    ...more,
  });

  const forms = [
    !isRegistered(letter) &&
      !letter.imported &&
      item(
        'letter_pdf',
        'document-text-outline',
        !letter.number && { label: t('actions.preview') },
      ),
    letter.incoming && item('sheet_pdf', 'reader-outline'),
  ];
  const others = [
    may('correct') && item('correct', 'create-outline', { needsServer: false }),
    role === 'head' && isConfidential(letter) && item('openings', 'eye-outline'),
    may('delete') && item('delete', 'trash-outline'),
  ];
  return (
    <>
      {may('print') && <MoreMenu label={t('viewer.print')} icon="print-outline" items={forms} />}
      <MoreMenu items={others} />
    </>
  );
}
