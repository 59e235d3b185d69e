import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { paper } from '../../services/Letters/papers';
import { ArchiveSheet } from '../Archive/ArchiveSheet';
import { DisposeSheet } from '../Dispositions/DisposeSheet';
import { usePerform } from '../Letters/usePerform';
import { isMine } from '../Letters/wording';
import { ReportSheet, ReturnSheet } from './NoteSheet';
import { OpeningsSheet } from './OpeningsSheet';

/** What each action on a letter does when it is tapped: `{ run, sheet, acted }`. */
export function useLetterActions(letter) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const perform = usePerform();
  const [open, setOpen] = useState(null);
  const [acted, setActed] = useState(false);

  // `letter` is the one that was on screen at the tap, so that is the version which is acted on.
  async function act(action, data) {
    await perform(action, letter, data).catch((failure) => {
      if (failure.status === 409) setOpen(null);
      throw failure;
    });
    setOpen(null);
    setActed(true);
  }

  const inSheet = (Sheet, action, data) =>
    setOpen({ Sheet, onSubmit: (values) => act(action, { ...data, ...values }) });
  const afterAsking = async (action, data) => (await confirm(action)) && act(action, data);
  const view = (form, title) =>
    navigation.navigate('Viewer', {
      letter,
      paper: paper(`/letters/${letter.id}/${form}.pdf`, title),
    });

  const run = {
    edit: () => navigation.navigate('Compose', { letter }),
    correct: () => navigation.navigate('Register', { letter }),
    reply: () => navigation.navigate('Compose', { replyTo: letter }),
    read: () => act('read'),
    submit: () => act('submit'),
    take_back: () => act('take_back'),
    unarchive: () => act('unarchive'),
    approve: () => afterAsking('approve'),
    withdraw: (task) => afterAsking('withdraw', { disposition_id: task.id }),
    return: () => inSheet(ReturnSheet, 'return'),
    dispose: () => inSheet(DisposeSheet, 'dispose'),
    openings: () => inSheet(OpeningsSheet),
    done: (task = letter.dispositions.find(isMine)) =>
      inSheet(ReportSheet, 'done', { disposition_id: task.id }),
    letter_pdf: () => view('letter', letter.number ?? t('state.draft')),
    sheet_pdf: () =>
      view(
        'disposition-sheet',
        `${t('actions.sheet_pdf')} ${letter.agenda_number ?? letter.number}`,
      ),
    async archive() {
      const hasOpenTasks = letter.dispositions.some(({ state }) => state === 'open');
      if (!hasOpenTasks || (await confirm('archive'))) inSheet(ArchiveSheet, 'archive');
    },
    async delete() {
      if (!(await confirm('delete'))) return;
      await perform('delete', letter);
      navigation.goBack();
    },
  };

  const sheet = open && letter && (
    <open.Sheet letter={letter} onSubmit={open.onSubmit} onClose={() => setOpen(null)} />
  );
  return { run, sheet, acted };
}
