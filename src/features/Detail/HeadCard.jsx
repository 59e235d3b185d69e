import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Dashes, Fact } from '../../components/Card';
import { Wrap } from '../../components/Chip';
import { Words } from '../../components/Words';
import { useDates } from '../../utils/useDates';
import { dotted } from '../../utils/words';
import { categoryName } from '../Archive/CategoryChoice';
import { LetterTag, LetterTags } from '../Letters/Tags';
import { fewNames, senderOf } from '../Letters/wording';

const NAMES_SHOWN = 6;

/** A head must be able to see every unit that a letter goes to before approving it. */
function Names({ label, names }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(NAMES_SHOWN);
  return (
    <>
      <Fact label={label} value={fewNames(names, t, shown)} />
      {names.length > shown && (
        <Button
          label={t('common.showAll', { n: names.length })}
          look="link"
          onPress={() => setShown(Infinity)}
        />
      )}
    </>
  );
}

function Passage({ label, text, selectable }) {
  if (!text) return null;
  return (
    <>
      <Dashes />
      <View className="gap-1">
        <Words look="small" tone="soft">
          {label}
        </Words>
        <Words selectable={selectable}>{text}</Words>
      </View>
    </>
  );
}

export function HeadCard({ letter }) {
  const { t } = useTranslation();
  const dates = useDates();
  const day = (value) => value && dates.long(value);
  const showsState = !letter.incoming || letter.state === 'archived';
  const tagged = showsState || letter.priority !== 'normal' || letter.classification !== 'ordinary';
  const selectable = letter.actions.includes('print');
  const unitsOf = (kind) =>
    letter.recipients.filter((unit) => unit.kind === kind).map((unit) => unit.name);

  return (
    <Card>
      {tagged && (
        <Wrap>
          {showsState && <LetterTag of="state" value={letter.state} />}
          <LetterTags letter={letter} />
        </Wrap>
      )}
      <View className="gap-0.5">
        <Words role="heading" look="title" selectable={selectable}>
          {letter.subject}
        </Words>
        <Words tone="soft" selectable={selectable}>
          {letter.number ?? t('letter.noNumber')}
        </Words>
      </View>
      <Dashes />
      <View className="gap-1.5">
        <Fact label={t('fields.sender_external')} value={letter.incoming && senderOf(letter)} />
        <Names
          label={t('fields.recipient_unit_ids')}
          names={letter.external_addressee ? [letter.external_addressee] : unitsOf('to')}
        />
        <Names label={t('fields.copy_unit_ids')} names={unitsOf('copy')} />
        <Fact label={t('fields.letter_date')} value={letter.number && day(letter.letter_date)} />
        <Fact label={t('fields.received_date')} value={day(letter.received_date)} />
        <Fact label={t('fields.agenda_number')} value={letter.agenda_number} />
        <Fact
          label={t('fields.classification')}
          value={t(`classification.${letter.classification}`)}
        />
        <Fact
          label={t('letter.signer')}
          value={dotted(letter.signer_name, letter.signer_acting && t('acting.short'))}
        />
        <Fact label={t('fields.category_id')} value={categoryName(letter.category)} />
        <Fact label={t('letter.keepUntil')} value={day(letter.keep_until)} />
      </View>
      <Passage label={t('fields.summary')} text={letter.summary} selectable={selectable} />
      <Passage label={t('fields.body')} text={letter.body} selectable={selectable} />
    </Card>
  );
}
