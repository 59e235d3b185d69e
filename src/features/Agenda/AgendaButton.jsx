import { useNavigation } from '@react-navigation/native';
import { addDays, agendaSchema, yearOf } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Chip, Wrap } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { useForm } from '../../components/form/useForm';
import { OfflineReason } from '../../components/PageBody';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { paper } from '../../services/Letters/papers';
import { useDates } from '../../utils/useDates';
import { useSharePaper } from './useSharePaper';

const monthUpTo = (day) => ({ from: `${day.slice(0, 8)}01`, to: day });

const periodsUpTo = (today) => ({
  today: { from: today, to: today },
  thisMonth: monthUpTo(today),
  lastMonth: monthUpTo(addDays(monthUpTo(today).from, -1)),
  thisYear: { from: `${yearOf(today)}-01-01`, to: today },
});

const AgendaSheet = sheetOf(
  ({ box }) => `agenda.${box}`,
  function AgendaForm({ box, onView }) {
    const { t } = useTranslation();
    const sharePaper = useSharePaper();
    const periods = periodsUpTo(useDates().today());
    const [period, setPeriod] = useState('thisMonth');
    const form = useForm({
      schema: agendaSchema,
      initialValues: periods[period],
      onSubmit(range, format) {
        const book = paper(`/agenda.${format}`, `${t(`agenda.${box}`)} ${range.from} ${range.to}`, {
          box,
          ...range,
        });
        return format === 'pdf' ? onView(book) : sharePaper(book);
      },
    });
    const isChosen = (name) =>
      name === period &&
      periods[name].from === form.values.from &&
      periods[name].to === form.values.to;

    function choose(name) {
      setPeriod(name);
      form.setValues(periods[name]);
    }

    return (
      <SheetBody
        actions={
          <>
            <OfflineReason />
            <Button
              label={t('agenda.pdf')}
              icon="print-outline"
              needsServer
              onPress={() => form.submit('pdf')}
            />
            <Button
              label={t('agenda.xlsx')}
              icon="grid-outline"
              look="quiet"
              needsServer
              onPress={() => form.submit('xlsx')}
            />
          </>
        }
      >
        <Wrap role="radiogroup" aria-label={t('agenda.period')}>
          {Object.keys(periods).map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`dates.${name}`)}
              chosen={isChosen(name)}
              onPress={() => choose(name)}
            />
          ))}
        </Wrap>
        <DateField form={form} name="from" />
        <DateField form={form} name="to" />
      </SheetBody>
    );
  },
);

export function AgendaButton({ box }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);

  function view(book) {
    setOpen(false);
    navigation.navigate('Viewer', { paper: book });
  }

  return (
    <>
      <IconButton
        label={t('agenda.title')}
        icon="book-outline"
        tone="on-ink"
        onPress={() => setOpen(true)}
      />
      {open && <AgendaSheet box={box} onView={view} onClose={() => setOpen(false)} />}
    </>
  );
}
