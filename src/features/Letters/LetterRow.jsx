import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardButton, Dashes } from '../../components/Card';
import { Words } from '../../components/Words';
import { useDates } from '../../utils/useDates';
import { dotted } from '../../utils/words';
import { MatchLine } from './MatchLine';
import { SwipeToRead } from './SwipeToRead';
import { LetterTag, LetterTags } from './Tags';
import { partyOf, standingOf } from './wording';

function Standing({ letter, today }) {
  if (letter.task) return <LetterTag of="task" value={standingOf(letter.task, today)} />;
  if (letter.state === 'archived') return null;
  return letter.incoming ? (
    <LetterTag of="progress" value={letter.progress} />
  ) : (
    <LetterTag of="state" value={letter.state} />
  );
}

export const LetterRow = memo(function LetterRow({ letter, search, onOpen, onRead }) {
  const { t } = useTranslation();
  const dates = useDates();
  const swiping = useRef(false);
  const { task } = letter;
  const inInbox = letter.incoming && letter.state !== 'archived';
  const unread = inInbox && letter.unread;

  const card = (
    <CardButton
      onPress={() => swiping.current || onOpen(letter.id)}
      accessibilityActions={unread ? [{ name: 'read', label: t('actions.read') }] : undefined}
      onAccessibilityAction={() => onRead(letter.id)}
    >
      <View className="flex-row items-center gap-2">
        {unread && (
          <View
            role="img"
            aria-label={t('filters.unread')}
            className="h-2.5 w-2.5 rounded-full bg-accent"
          />
        )}
        <Words look={unread ? 'heading' : 'body'} numberOfLines={1} className="flex-1">
          {partyOf(letter, t)}
        </Words>
        <Words look="small" tone="soft">
          {dates.short(inInbox ? letter.received_date : letter.letter_date)}
        </Words>
      </View>
      <Words look={unread ? 'medium' : 'body'} numberOfLines={2}>
        {letter.subject}
      </Words>
      {task && (
        <Words look="small" tone="soft" numberOfLines={2}>
          {dotted(
            task.due_date && t('task.due', { day: dates.short(task.due_date) }),
            task.instruction,
          )}
        </Words>
      )}
      {letter.match && search && <MatchLine match={letter.match} search={search} />}
      <Dashes />
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <Words look="small" tone="soft" className="shrink">
          {dotted(
            letter.number ?? t('letter.noNumber'),
            letter.agenda_number && t('letter.agenda', { n: letter.agenda_number }),
          )}
        </Words>
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          <LetterTags letter={letter} />
          <Standing letter={letter} today={dates.today()} />
        </View>
      </View>
    </CardButton>
  );

  if (!unread) {
    swiping.current = false;
    return card;
  }
  return (
    <SwipeToRead
      onRead={() => onRead(letter.id)}
      onDrag={(dragging) => (swiping.current = dragging)}
    >
      {card}
    </SwipeToRead>
  );
});
