import { buildFailureTexts } from '../../components/sharing/failure-messages';

export const INVITE_FAILURE_TEXTS = {
  ...buildFailureTexts('create a code'),
  forbidden: { title: 'Only the owner can invite', message: 'Ask the list’s owner for a code.' },
};
