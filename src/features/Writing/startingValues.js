// What Compose and Register hold when they open.
import { isRegistered, LIMITS } from '@warkat/rules';
import { filledFrom } from '../../utils/records';

const CONTENT = { subject: '', classification: 'ordinary', priority: 'normal' };
const DRAFT = {
  ...CONTENT,
  direction: 'internal',
  recipient_unit_ids: [],
  copy_unit_ids: [],
  external_addressee: '',
  body: '',
};

export const draftValues = (letter) => filledFrom(letter, DRAFT);

export const registerValues = (letter, today) =>
  filledFrom(letter, {
    ...CONTENT,
    direction: 'incoming_external',
    sender_external: '',
    number: '',
    letter_date: null,
    received_date: today,
    summary: '',
  });

export function replyValues(letter, prefix) {
  const subject = letter.subject.startsWith(prefix)
    ? letter.subject
    : `${prefix} ${letter.subject}`;
  const addressing = isRegistered(letter)
    ? { direction: 'outgoing_external', external_addressee: letter.sender_external }
    : { recipient_unit_ids: letter.own ? [] : [letter.sender_unit_id] };
  return {
    ...DRAFT,
    ...addressing,
    subject: [...subject].slice(0, LIMITS.subject).join(''),
    classification: letter.classification,
    reply_to_id: letter.id,
  };
}
