import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from './routes';

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['tickback://'],
  config: {
    // Puts the tabs under a linked screen, so that closing it leads to Lists.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Lists: '' } },
      Join: 'join/:code?',
      LinkEmail: 'link-email/:code?',
    },
  },
};
