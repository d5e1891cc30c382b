import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Lists: undefined;
  Templates: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Creates a list when `listId` is absent. `templateId` preselects the template to start from. */
  ListEditor: { listId?: string; templateId?: string };
  ListDetail: { listId: string; isNew?: boolean };
  ItemEditor: { itemId: string; listId: string };
  Share: { listId: string };
  Members: { listId: string };
  Reminders: { listId: string };
  Join: { code?: string } | undefined;
  /** Creates a template when `templateId` is absent. */
  TemplateEditor: { templateId?: string };
  /** `code` is the confirmation code from the link in the e-mail. */
  LinkEmail: { purpose?: 'link' | 'signIn'; code?: string } | undefined;
  Reconnect: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackParams {}
  }
}
