import { buildFailureTexts } from '../../components/sharing/failure-messages';
import type { LinkOutcome } from '../../sync/action-results';

/** The flow is the same for every purpose; only its wording differs. */
export type LinkPurpose = 'link' | 'change' | 'signIn' | 'reconnect';

export const PURPOSE_TEXTS = {
  link: {
    screenTitle: 'Link e-mail',
    title: 'Keep your lists safe',
    message: 'With a linked address you can sign in on a new phone. We only ever send you codes.',
  },
  change: {
    screenTitle: 'Change e-mail',
    title: 'Link another address',
    message: 'Your current address keeps working until you confirm the new one.',
  },
  signIn: {
    screenTitle: 'Sign in',
    title: 'Get your lists back',
    message: 'Enter the address you linked before. Anything you made on this phone stays.',
  },
  reconnect: {
    screenTitle: 'Sign in',
    title: 'Reconnect this phone',
    message:
      'Enter the address you linked before. If it no longer opens your account, your shared lists become private copies until you rejoin.',
  },
} satisfies Record<LinkPurpose, { screenTitle: string; title: string; message: string }>;

export const SEND_FAILURE_TEXTS = {
  ...buildFailureTexts('send a code'),
  invalidEmail: {
    title: 'That address doesn’t work',
    message: 'Check it for typos and try again.',
  },
  mailUnavailable: {
    title: 'Couldn’t send the e-mail',
    message: 'Check the address, or try again in a few minutes.',
  },
};

export const CONFIRM_FAILURE_TEXTS = {
  ...buildFailureTexts('confirm the code'),
  wrongCode: {
    title: 'That code isn’t right',
    message: 'Use the newest code, on the phone that asked for it.',
  },
  expiredCode: {
    title: 'That code has expired',
    message: 'Each lasts 15 minutes and 5 attempts.',
  },
  emailInUse: {
    title: 'That address belongs to another account',
    message: 'This account already has its own address. Use a different one.',
  },
};

export function describeOutcome(outcome: LinkOutcome, purpose: LinkPurpose, email: string) {
  switch (outcome) {
    case 'linked':
      return {
        title: 'E-mail linked',
        message:
          purpose === 'signIn'
            ? `No account had ${email} yet, so it is now linked to this phone. Your old lists may be under another address.`
            : `On a new phone, sign in with ${email} to get your lists and templates.`,
      };
    case 'signedIn':
      return {
        title: 'You’re signed in',
        message: `The lists and templates of ${email} now sync with this phone.`,
      };
    case 'copied':
      return {
        title: 'You’re signed in',
        message: `Your lists now sync with ${email}. Those you shared are private copies until you share or join them again.`,
      };
  }
}
