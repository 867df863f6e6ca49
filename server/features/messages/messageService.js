import { addMilliseconds } from '../../../domain/dates.js';
import { MESSAGE_NOTICE_INTERVAL_MS } from '../../../domain/messages.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { resolveRecordId } from '../../http/recordIds.js';

async function notifyMember({ repositories, noticeSender }, { member, now }) {
  const isNoticeDue = await repositories.messages.reserveNotice(member.id, {
    sentAt: now.toISOString(),
    windowStart: addMilliseconds(now, -MESSAGE_NOTICE_INTERVAL_MS),
  });
  if (isNoticeDue) {
    noticeSender.sendNotices([
      {
        to: member.email,
        subject: 'You have a new message in Fourfold',
        text: 'Your coach has sent you a message. Open Fourfold to read it.\n\nYou can turn these e-mails off in the app, under More.',
      },
    ]);
  }
}

async function getResentMessage(repositories, { account, member }, id) {
  const message = await repositories.messages.findMessage(member.id, id);
  if (message?.senderId !== account.id) {
    throw new ValidationError(`Message id ${id} belongs to another sender`);
  }
  return message;
}

export async function sendMessage(dependencies, { account, member, now }, input) {
  const { repositories } = dependencies;
  const id = resolveRecordId(input.id);
  const message = await repositories.messages.insertMessage(member.id, {
    id,
    senderId: account.id,
    body: input.body,
    sentAt: now.toISOString(),
  });
  if (!message) {
    return getResentMessage(repositories, { account, member }, id);
  }
  if (account.role === 'coach' && member.messageEmailsEnabled) {
    await notifyMember(dependencies, { member, now });
  }
  return message;
}

export async function markThreadRead(repositories, { account, member, now }, throughMessageId) {
  if (throughMessageId && !(await repositories.messages.findMessage(member.id, throughMessageId))) {
    throw new NotFoundError(`throughMessageId ${throughMessageId} does not exist`);
  }
  await repositories.messages.markMessagesRead(member.id, {
    recipientRole: account.role,
    throughMessageId,
    readAt: now.toISOString(),
  });
}
