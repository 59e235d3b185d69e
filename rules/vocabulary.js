export const ROLES = ['clerk', 'head', 'staff', 'admin'];
export const LANGUAGES = ['id', 'en'];
export const DIRECTIONS = ['incoming_external', 'internal', 'outgoing_external'];
export const OUTGOING_DIRECTIONS = ['internal', 'outgoing_external'];
/** From the least to the most guarded. */
export const CLASSIFICATIONS = ['ordinary', 'restricted', 'confidential'];
export const PRIORITIES = ['normal', 'urgent', 'very_urgent'];
export const OUTBOX_STATES = ['draft', 'awaiting_approval', 'returned', 'sent'];
export const BOXES = ['inbox', 'outbox', 'archive'];
/** The chips above the Inbox. */
export const INBOX_FILTERS = ['all', 'unread', 'disposed_to_me', 'urgent'];
/** The lists behind the figures of the Today card, and Archive's retention list. */
export const SPECIAL_FILTERS = [
  'today',
  'open_tasks',
  'overdue',
  'returned_to_me',
  'past_retention',
];
export const GIVEN_STATUSES = ['open', 'overdue', 'done'];
export const PAPER_SIZES = ['A4', 'F4'];
export const ATTACHMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];
export const EVENT_KINDS = [
  'created',
  'edited',
  'submitted',
  'taken_back',
  'returned',
  'sent',
  'received',
  'read',
  'corrected',
  'file_added',
  'file_removed',
  'disposed',
  'done',
  'withdrawn',
  'archived',
  'unarchived',
  'printed',
  'imported',
];

const THREAD_EVENTS = [
  'created',
  'edited',
  'submitted',
  'taken_back',
  'returned',
  'sent',
  'received',
  'corrected',
  'archived',
  'unarchived',
];
/** Whether an event can change the line that its letter has in the other letters of its thread. */
export const showsInThread = ({ kind }) => THREAD_EVENTS.includes(kind);

/** The link that opens a letter in the app. */
export const letterLink = (id) => `warkat://letters/${id}`;
