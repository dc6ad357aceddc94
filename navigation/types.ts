import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Logbook: undefined;
  Feed: undefined;
  Discover: undefined;
  Profile: undefined;
};

/** At most one id is set. With none, the form starts from the most recent brew. */
export interface BrewFormParams {
  /** Edits this brew. */
  brewId?: string;
  /** Starts a new brew of this bag. */
  bagId?: string;
  /** Starts a new brew with this brew's bag and recipe. */
  sourceBrewId?: string;
  /** Starts a new brew of this catalog coffee. */
  coffeeId?: string;
  /** Starts a new brew with this post's coffee and recipe. */
  postId?: string;
}

interface ComposeParams {
  /** Shares this brew. */
  brewId?: string;
  /** Starts a post about this catalog coffee. */
  coffeeId?: string;
  /** A bag that the user scanned or typed in while Compose was open. */
  addedBagId?: string;
  /** A brew that the user logged while Compose was open. */
  addedBrewId?: string;
}

/** Parameters are ids, never objects: screens read the current record from the store. */
export type StackParamList = {
  SignIn: undefined;
  SignUp: { email?: string } | undefined;
  CodeEntry: { email: string; purpose: 'signIn' | 'resetPassword' };
  NewPassword: undefined;
  ProfileSetup: undefined;
  Guidelines: undefined;

  MainTabs: NavigatorScreenParams<TabParamList> | undefined;

  /** `side: 'back'` adds a second photo to the scan that Coffee review is showing. */
  Scan: { side: 'back' } | undefined;
  /** Starts from a scan, from a bag to buy again or, with neither id, empty. */
  CoffeeReview: { scanId?: string; sourceBagId?: string; barcode?: string } | undefined;
  EditBag: { bagId: string };

  BrewForm: BrewFormParams | undefined;
  BrewDetail: { brewId: string };
  MyBags: undefined;
  BagDetail: { bagId: string };
  Insights: undefined;

  Compose: ComposeParams | undefined;
  PostDetail: { postId: string };

  Trending: undefined;
  Coffee: { coffeeId: string };
  Roaster: { roasterId: string };
  Collection: { collectionId: string };
  UserProfile: { userId: string };

  Settings: undefined;
  EditProfile: undefined;
  BlockedUsers: undefined;
  ChangePassword: undefined;
  SyncStatus: undefined;
  Import: undefined;
  DeleteAccount: undefined;

  Curation: undefined;
  CollectionEditor: { collectionId?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  // React Navigation reads this interface to type useNavigation().
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
