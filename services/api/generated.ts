import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getLiveness: build.query<GetLivenessApiResponse, GetLivenessApiArg>({
      query: () => ({ url: `/healthz` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/readyz` }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: queryArg => ({
        url: `/auth/signup`,
        method: 'POST',
        body: queryArg.credentials,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: queryArg => ({
        url: `/auth/signin`,
        method: 'POST',
        body: queryArg.credentials,
      }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: queryArg => ({
        url: `/auth/code/request`,
        method: 'POST',
        body: queryArg.codeRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({
        url: `/auth/code/verify`,
        method: 'POST',
        body: queryArg.codeVerification,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/signout`, method: 'POST' }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.userUpdate,
      }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    setPassword: build.mutation<SetPasswordApiResponse, SetPasswordApiArg>({
      query: queryArg => ({
        url: `/me/password`,
        method: 'PUT',
        body: queryArg.passwordUpdate,
      }),
    }),
    getHandleAvailability: build.query<
      GetHandleAvailabilityApiResponse,
      GetHandleAvailabilityApiArg
    >({
      query: queryArg => ({
        url: `/handle-availability`,
        params: {
          handle: queryArg.handle,
        },
      }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/export` }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: queryArg => ({
        url: `/media`,
        method: 'POST',
        body: queryArg.mediaUpload,
      }),
    }),
    getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
      query: queryArg => ({ url: `/media/${queryArg.key}` }),
    }),
    createScan: build.mutation<CreateScanApiResponse, CreateScanApiArg>({
      query: queryArg => ({
        url: `/scans`,
        method: 'POST',
        body: queryArg.scanUpload,
      }),
    }),
    listCoffeeMatches: build.query<ListCoffeeMatchesApiResponse, ListCoffeeMatchesApiArg>({
      query: queryArg => ({
        url: `/matches`,
        params: {
          roaster: queryArg.roaster,
          beanName: queryArg.beanName,
          barcode: queryArg.barcode,
        },
      }),
    }),
    syncLogbook: build.mutation<SyncLogbookApiResponse, SyncLogbookApiArg>({
      query: queryArg => ({
        url: `/brews/sync`,
        method: 'POST',
        body: queryArg.syncRequest,
      }),
    }),
    getFeed: build.query<GetFeedApiResponse, GetFeedApiArg>({
      query: queryArg => ({
        url: `/feed`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getFeedChanges: build.mutation<GetFeedChangesApiResponse, GetFeedChangesApiArg>({
      query: queryArg => ({
        url: `/feed/changes`,
        method: 'POST',
        body: queryArg.feedChangesRequest,
      }),
    }),
    openFeedSocket: build.query<OpenFeedSocketApiResponse, OpenFeedSocketApiArg>({
      query: () => ({ url: `/feed/socket` }),
    }),
    listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
      query: queryArg => ({
        url: `/posts`,
        params: {
          ids: queryArg.ids,
        },
      }),
    }),
    createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
      query: queryArg => ({
        url: `/posts`,
        method: 'POST',
        body: queryArg.newPost,
      }),
    }),
    getPost: build.query<GetPostApiResponse, GetPostApiArg>({
      query: queryArg => ({ url: `/posts/${queryArg.id}` }),
    }),
    deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
      query: queryArg => ({ url: `/posts/${queryArg.id}`, method: 'DELETE' }),
    }),
    likePost: build.mutation<LikePostApiResponse, LikePostApiArg>({
      query: queryArg => ({
        url: `/posts/${queryArg.id}/like`,
        method: 'POST',
      }),
    }),
    unlikePost: build.mutation<UnlikePostApiResponse, UnlikePostApiArg>({
      query: queryArg => ({
        url: `/posts/${queryArg.id}/like`,
        method: 'DELETE',
      }),
    }),
    listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
      query: queryArg => ({
        url: `/posts/${queryArg.id}/comments`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    createComment: build.mutation<CreateCommentApiResponse, CreateCommentApiArg>({
      query: queryArg => ({
        url: `/posts/${queryArg.id}/comments`,
        method: 'POST',
        body: queryArg.newComment,
      }),
    }),
    reportPost: build.mutation<ReportPostApiResponse, ReportPostApiArg>({
      query: queryArg => ({
        url: `/posts/${queryArg.id}/report`,
        method: 'POST',
        body: queryArg.newReport,
      }),
    }),
    deleteComment: build.mutation<DeleteCommentApiResponse, DeleteCommentApiArg>({
      query: queryArg => ({
        url: `/comments/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    reportComment: build.mutation<ReportCommentApiResponse, ReportCommentApiArg>({
      query: queryArg => ({
        url: `/comments/${queryArg.id}/report`,
        method: 'POST',
        body: queryArg.newReport,
      }),
    }),
    getDiscover: build.query<GetDiscoverApiResponse, GetDiscoverApiArg>({
      query: queryArg => ({
        url: `/discover`,
        params: {
          query: queryArg.query,
          segment: queryArg.segment,
          localDate: queryArg.localDate,
        },
      }),
    }),
    getCoffee: build.query<GetCoffeeApiResponse, GetCoffeeApiArg>({
      query: queryArg => ({ url: `/coffees/${queryArg.id}` }),
    }),
    getRoaster: build.query<GetRoasterApiResponse, GetRoasterApiArg>({
      query: queryArg => ({ url: `/roasters/${queryArg.id}` }),
    }),
    getCollection: build.query<GetCollectionApiResponse, GetCollectionApiArg>({
      query: queryArg => ({
        url: `/collections/${queryArg.id}`,
        params: {
          localDate: queryArg.localDate,
        },
      }),
    }),
    getUserProfile: build.query<GetUserProfileApiResponse, GetUserProfileApiArg>({
      query: queryArg => ({ url: `/users/${queryArg.id}` }),
    }),
    listUserBrews: build.query<ListUserBrewsApiResponse, ListUserBrewsApiArg>({
      query: queryArg => ({
        url: `/users/${queryArg.id}/brews`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listUserPosts: build.query<ListUserPostsApiResponse, ListUserPostsApiArg>({
      query: queryArg => ({
        url: `/users/${queryArg.id}/posts`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: queryArg => ({
        url: `/users/${queryArg.id}/block`,
        method: 'PUT',
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: queryArg => ({
        url: `/users/${queryArg.id}/block`,
        method: 'DELETE',
      }),
    }),
    listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
      query: () => ({ url: `/blocks` }),
    }),
    getContact: build.query<GetContactApiResponse, GetContactApiArg>({
      query: () => ({ url: `/contact` }),
    }),
    getReportQueue: build.query<GetReportQueueApiResponse, GetReportQueueApiArg>({
      query: () => ({ url: `/curation/reports` }),
    }),
    hidePost: build.mutation<HidePostApiResponse, HidePostApiArg>({
      query: queryArg => ({
        url: `/curation/posts/${queryArg.id}/hide`,
        method: 'POST',
      }),
    }),
    restorePost: build.mutation<RestorePostApiResponse, RestorePostApiArg>({
      query: queryArg => ({
        url: `/curation/posts/${queryArg.id}/restore`,
        method: 'POST',
      }),
    }),
    dismissCommentReports: build.mutation<
      DismissCommentReportsApiResponse,
      DismissCommentReportsApiArg
    >({
      query: queryArg => ({
        url: `/curation/comments/${queryArg.id}/dismiss`,
        method: 'POST',
      }),
    }),
    listCollections: build.query<ListCollectionsApiResponse, ListCollectionsApiArg>({
      query: () => ({ url: `/curation/collections` }),
    }),
    saveCollection: build.mutation<SaveCollectionApiResponse, SaveCollectionApiArg>({
      query: queryArg => ({
        url: `/curation/collections/${queryArg.id}`,
        method: 'PUT',
        body: queryArg.collectionWrite,
      }),
    }),
    deleteCollection: build.mutation<DeleteCollectionApiResponse, DeleteCollectionApiArg>({
      query: queryArg => ({
        url: `/curation/collections/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetLivenessApiResponse = unknown;
export type GetLivenessApiArg = void;
export type GetReadinessApiResponse = unknown;
export type GetReadinessApiArg = void;
export type SignUpApiResponse = /** status 200 OK */ Session;
export type SignUpApiArg = {
  credentials: Credentials;
};
export type SignInApiResponse = /** status 200 OK */ Session;
export type SignInApiArg = {
  credentials: Credentials;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 OK */ Session;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetMeApiResponse = /** status 200 OK */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 OK */ User;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type SetPasswordApiResponse = unknown;
export type SetPasswordApiArg = {
  passwordUpdate: PasswordUpdate;
};
export type GetHandleAvailabilityApiResponse = /** status 200 OK */ HandleAvailability;
export type GetHandleAvailabilityApiArg = {
  handle: string;
};
export type ExportAccountApiResponse = /** status 200 OK */ AccountExport;
export type ExportAccountApiArg = void;
export type UploadMediaApiResponse = /** status 200 OK */ Photo;
export type UploadMediaApiArg = {
  mediaUpload: MediaUpload;
};
export type GetMediaApiResponse = /** status 200 OK */ Blob;
export type GetMediaApiArg = {
  key: string;
};
export type CreateScanApiResponse = /** status 200 OK */ ScanResult;
export type CreateScanApiArg = {
  scanUpload: ScanUpload;
};
export type ListCoffeeMatchesApiResponse = /** status 200 OK */ CoffeeList;
export type ListCoffeeMatchesApiArg = {
  roaster?: string;
  beanName?: string;
  barcode?: string;
};
export type SyncLogbookApiResponse = /** status 200 OK */ SyncResponse;
export type SyncLogbookApiArg = {
  syncRequest: SyncRequest;
};
export type GetFeedApiResponse = /** status 200 OK */ FeedPage;
export type GetFeedApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};
export type GetFeedChangesApiResponse = /** status 200 OK */ FeedChanges;
export type GetFeedChangesApiArg = {
  feedChangesRequest: FeedChangesRequest;
};
export type OpenFeedSocketApiResponse = unknown;
export type OpenFeedSocketApiArg = void;
export type ListPostsApiResponse = /** status 200 OK */ PostList;
export type ListPostsApiArg = {
  ids: string[];
};
export type CreatePostApiResponse = /** status 200 OK */ Post;
export type CreatePostApiArg = {
  newPost: NewPost;
};
export type GetPostApiResponse = /** status 200 OK */ Post;
export type GetPostApiArg = {
  id: string;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  id: string;
};
export type LikePostApiResponse = /** status 200 OK */ LikeState;
export type LikePostApiArg = {
  id: string;
};
export type UnlikePostApiResponse = /** status 200 OK */ LikeState;
export type UnlikePostApiArg = {
  id: string;
};
export type ListCommentsApiResponse = /** status 200 OK */ CommentPage;
export type ListCommentsApiArg = {
  id: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};
export type CreateCommentApiResponse = /** status 200 OK */ Comment;
export type CreateCommentApiArg = {
  id: string;
  newComment: NewComment;
};
export type ReportPostApiResponse = unknown;
export type ReportPostApiArg = {
  id: string;
  newReport: NewReport;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: string;
};
export type ReportCommentApiResponse = unknown;
export type ReportCommentApiArg = {
  id: string;
  newReport: NewReport;
};
export type GetDiscoverApiResponse = /** status 200 OK */ Discovery;
export type GetDiscoverApiArg = {
  query?: string;
  segment?: SearchSegment;
  localDate?: string;
};
export type GetCoffeeApiResponse = /** status 200 OK */ CoffeeDetail;
export type GetCoffeeApiArg = {
  id: string;
};
export type GetRoasterApiResponse = /** status 200 OK */ RoasterDetail;
export type GetRoasterApiArg = {
  id: string;
};
export type GetCollectionApiResponse = /** status 200 OK */ Collection;
export type GetCollectionApiArg = {
  id: string;
  localDate?: string;
};
export type GetUserProfileApiResponse = /** status 200 OK */ UserProfile;
export type GetUserProfileApiArg = {
  id: string;
};
export type ListUserBrewsApiResponse = /** status 200 OK */ PublicBrewPage;
export type ListUserBrewsApiArg = {
  id: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};
export type ListUserPostsApiResponse = /** status 200 OK */ PostPage;
export type ListUserPostsApiArg = {
  id: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  id: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  id: string;
};
export type ListBlockedUsersApiResponse = /** status 200 OK */ UserList;
export type ListBlockedUsersApiArg = void;
export type GetContactApiResponse = /** status 200 OK */ Contact;
export type GetContactApiArg = void;
export type GetReportQueueApiResponse = /** status 200 OK */ ReportQueue;
export type GetReportQueueApiArg = void;
export type HidePostApiResponse = unknown;
export type HidePostApiArg = {
  id: string;
};
export type RestorePostApiResponse = unknown;
export type RestorePostApiArg = {
  id: string;
};
export type DismissCommentReportsApiResponse = unknown;
export type DismissCommentReportsApiArg = {
  id: string;
};
export type ListCollectionsApiResponse = /** status 200 OK */ CollectionList;
export type ListCollectionsApiArg = void;
export type SaveCollectionApiResponse = /** status 200 OK */ Collection;
export type SaveCollectionApiArg = {
  id: string;
  collectionWrite: CollectionWrite;
};
export type DeleteCollectionApiResponse = unknown;
export type DeleteCollectionApiArg = {
  id: string;
};
export type ErrorCode =
  | 'invalid_request'
  | 'validation_failed'
  | 'unauthenticated'
  | 'invalid_credentials'
  | 'invalid_code'
  | 'forbidden'
  | 'handle_required'
  | 'not_found'
  | 'email_taken'
  | 'handle_taken'
  | 'conflict'
  | 'request_too_large'
  | 'image_invalid'
  | 'image_too_large'
  | 'image_too_many_pixels'
  | 'rate_limited'
  | 'scan_timeout'
  | 'recognizer_busy'
  | 'service_unavailable'
  | 'internal_error';
export type FieldErrorCode = 'required' | 'too_short' | 'too_long' | 'out_of_range' | 'invalid';
export type FieldError = {
  field: string;
  code: FieldErrorCode;
  message: string;
};
export type ErrorBody = {
  code: ErrorCode;
  /** Technical text for developers, never shown to users. */
  message: string;
  fields?: FieldError[];
};
export type Role = 'user' | 'curator';
export type Visibility = 'private' | 'public';
export type User = {
  id: string;
  email: string;
  handle: string | null;
  displayName: string | null;
  avatarKey: string | null;
  role: Role;
  defaultVisibility: Visibility;
  hasPassword: boolean;
  createdAt: string;
};
export type Session = {
  token: string;
  user: User;
  /** True when this code sign-in cleared an unverified account's password. */
  passwordCleared: boolean;
};
export type Credentials = {
  email: string;
  /** At least 8 characters and at most 72 bytes. */
  password: string;
};
export type CodeRequest = {
  email: string;
};
export type CodeVerification = {
  email: string;
  code: string;
};
export type UserUpdate = {
  /** 3 to 20 ASCII letters, digits or underscores, unique ignoring case. */
  handle?: string;
  /** 1 to 50 characters. */
  displayName?: string;
  /** A media key of the viewer, or the empty string to remove the avatar. */
  avatarKey?: string;
  defaultVisibility?: Visibility;
};
export type PasswordUpdate = {
  newPassword: string;
  /** Required unless the account has no password or the session began with a one-time code in the last 15 minutes. A wrong value is a field error, not a 401. */
  currentPassword?: string;
};
export type HandleAvailability = {
  available: boolean;
};
export type Process = 'washed' | 'natural' | 'honey' | 'anaerobic' | 'other';
export type RoastLevel = 'light' | 'medium' | 'dark';
export type Bag = {
  id: string;
  version: number;
  updatedAt: string;
  coffeeId: string;
  roasterName: string;
  beanName: string;
  originCountry: string | null;
  originRegion: string | null;
  process: Process | null;
  roastLevel: RoastLevel | null;
  barcode: string | null;
  roastDate: string | null;
  photoKey: string | null;
  weightG: number | null;
  weightAdjustmentG: number;
  finishedAt: string | null;
};
export type BrewMethod =
  'espresso' | 'pour_over' | 'french_press' | 'aeropress' | 'moka' | 'cold_brew' | 'other';
export type Brew = {
  id: string;
  version: number;
  updatedAt: string;
  coffeeId: string;
  bagId: string;
  method: BrewMethod;
  brewedAt: string;
  doseG: number | null;
  waterG: number | null;
  grind: string | null;
  tempC: number | null;
  timeSec: number | null;
  rating: number | null;
  tags: string[];
  notes: string | null;
  photoKey: string | null;
  visibility: Visibility;
};
export type ExportedBrew = Brew & {
  roasterName: string;
  beanName: string;
};
export type PostType = 'experience' | 'preview' | 'discussion';
export type PostStatus = 'visible' | 'hidden' | 'deleted';
export type ExportedPost = {
  id: string;
  type: PostType;
  text: string;
  brewId: string | null;
  coffeeId: string | null;
  photoKey: string | null;
  likeCount: number;
  commentCount: number;
  status: PostStatus;
  createdAt: string;
};
export type ExportedComment = {
  id: string;
  postId: string;
  text: string;
  createdAt: string;
};
export type AccountExport = {
  formatVersion: number;
  exportedAt: string;
  profile: User;
  bags: Bag[];
  brews: ExportedBrew[];
  posts: ExportedPost[];
  comments: ExportedComment[];
};
export type Photo = {
  key: string;
  width: number;
  height: number;
};
export type MediaUpload = {
  image: Blob;
};
export type ScanFieldConfidence = {
  roaster: number;
  beanName: number;
  originCountry: number;
  originRegion: number;
  process: number;
  roastLevel: number;
  roastDate: number;
  weightG: number;
};
export type ScanAlternatives = {
  roaster: string[];
  beanName: string[];
};
export type ScanResult = {
  roaster: string | null;
  beanName: string | null;
  originCountry: string | null;
  originRegion: string | null;
  process: Process | null;
  roastLevel: RoastLevel | null;
  roastDate: string | null;
  weightG: number | null;
  /** The mean confidence of the filled fields. */
  confidence: number;
  fieldConfidence: ScanFieldConfidence;
  alternatives: ScanAlternatives;
  /** False when the photo holds no label text. */
  hasText: boolean;
  /** The stored photo's media key, which a bag can attach. */
  imageKey: string;
};
export type ScanUpload = {
  image: Blob;
  barcode?: string;
  /** A BCP 47 tag that resolves ambiguous dates. They are day-first without it. */
  locale?: string;
};
export type Coffee = {
  id: string;
  roasterId: string;
  roasterName: string;
  beanName: string;
  originCountry: string | null;
  originRegion: string | null;
  process: Process | null;
  roastLevel: RoastLevel | null;
};
export type RatedCoffee = Coffee & {
  publicBrewCount: number;
  averageRating: number | null;
};
export type CoffeeList = {
  coffees: RatedCoffee[];
};
export type SyncRejection = {
  id: string;
  code: ErrorCode;
  fields: FieldError[];
};
export type SyncResponse = {
  cursor: number;
  hasMore: boolean;
  /** The user's current counter. `cursor / latestVersion` is the progress of a restore. */
  latestVersion: number;
  bags: Bag[];
  brews: Brew[];
  deletedBagIds: string[];
  deletedBrewIds: string[];
  rejections: SyncRejection[];
};
export type BagWrite = {
  id: string;
  baseVersion: number;
  updatedAt: string;
  roasterName: string;
  beanName: string;
  originCountry?: string | null;
  originRegion?: string | null;
  process?: string | null;
  roastLevel?: string | null;
  barcode?: string | null;
  roastDate?: string | null;
  photoKey?: string | null;
  weightG?: number | null;
  weightAdjustmentG?: number;
  finishedAt?: string | null;
};
export type BrewWrite = {
  id: string;
  baseVersion: number;
  updatedAt: string;
  bagId: string;
  method: string;
  brewedAt: string;
  doseG?: number | null;
  waterG?: number | null;
  grind?: string | null;
  tempC?: number | null;
  timeSec?: number | null;
  rating?: number | null;
  tags?: string[];
  notes?: string | null;
  photoKey?: string | null;
  /** Omitted from an edit that leaves it unchanged. A new brew without it takes the user's default. */
  visibility?: string;
};
export type SyncRequest = {
  cursor: number;
  bags?: BagWrite[];
  brews?: BrewWrite[];
  deletedBagIds?: string[];
  deletedBrewIds?: string[];
};
export type UserSummary = {
  id: string;
  handle: string;
  displayName: string;
  avatarKey: string | null;
};
export type PublicBrew = {
  id: string;
  coffee: Coffee;
  method: BrewMethod;
  brewedAt: string;
  doseG: number | null;
  waterG: number | null;
  grind: string | null;
  tempC: number | null;
  timeSec: number | null;
  rating: number | null;
  tags: string[];
};
export type HiddenReason = 'under_review' | 'moderated' | 'withdrawn';
export type Post = {
  id: string;
  author: UserSummary;
  type: PostType;
  text: string;
  brew: PublicBrew | null;
  /** The attached coffee, or the coffee of an experience's brew. */
  coffee: Coffee | null;
  photo: Photo | null;
  likeCount: number;
  commentCount: number;
  /** Whether the viewer likes the post. */
  liked: boolean;
  status: PostStatus;
  hiddenReason: HiddenReason | null;
  createdAt: string;
};
export type FeedPage = {
  posts: Post[];
  nextCursor: string | null;
  /** The server time of the read, for `since` in FeedChangesRequest. */
  asOf: string;
};
export type FeedChanges = {
  /** The newest 50 visible posts by other users created after `since`, without `postIds`. */
  newPostIds: string[];
  /** The `postIds` that are no longer visible to the viewer. */
  removedPostIds: string[];
  asOf: string;
};
export type FeedChangesRequest = {
  since: string;
  /** Up to 1,000 posts that the client holds. */
  postIds: string[];
};
export type FeedEventType = 'ready' | 'post:new' | 'post:hidden' | 'post:deleted';
export type FeedEvent = {
  type: FeedEventType;
  postId?: string;
};
export type PostList = {
  posts: Post[];
};
export type NewPost = {
  id: string;
  type: PostType;
  text: string;
  brewId?: string;
  coffeeId?: string;
  photoKey?: string;
};
export type LikeState = {
  liked: boolean;
  likeCount: number;
};
export type Comment = {
  id: string;
  postId: string;
  author: UserSummary | null;
  text: string;
  createdAt: string;
};
export type CommentPage = {
  comments: Comment[];
  nextCursor: string | null;
};
export type NewComment = {
  id: string;
  /** 1 to 500 characters. */
  text: string;
};
export type ReportReason = 'spam' | 'abuse' | 'off_topic' | 'other';
export type NewReport = {
  reason: ReportReason;
};
export type RoasterSummary = {
  id: string;
  name: string;
  coffeeCount: number;
};
export type TrendingCoffee = Coffee & {
  userCount: number;
  averageRating: number | null;
};
export type Collection = {
  id: string;
  title: string;
  startsOn: string;
  endsOn: string;
  /** In the curator's order, without coffees that have no public brew. */
  coffees: Coffee[];
};
export type Discovery = {
  roasters: RoasterSummary[];
  coffees: RatedCoffee[];
  users: UserSummary[];
  trending: TrendingCoffee[];
  collections: Collection[];
};
export type SearchSegment = 'roasters' | 'coffees' | 'users';
export type CoffeeDetail = Coffee & {
  publicBrewCount: number;
  averageRating: number | null;
  ratingHistogram: number[];
  recentPosts: Post[];
};
export type RoasterDetail = {
  id: string;
  name: string;
  coffees: RatedCoffee[];
};
export type UserProfile = UserSummary & {
  publicBrewCount: number;
  coffeeCount: number;
  postCount: number;
};
export type PublicBrewPage = {
  brews: PublicBrew[];
  nextCursor: string | null;
};
export type PostPage = {
  posts: Post[];
  nextCursor: string | null;
};
export type UserList = {
  users: UserSummary[];
};
export type Contact = {
  email: string;
};
export type ReportCount = {
  reason: ReportReason;
  count: number;
};
export type ReportedPost = {
  post: Post;
  reports: ReportCount[];
};
export type ReportedComment = {
  comment: Comment;
  reports: ReportCount[];
};
export type ReportQueue = {
  posts: ReportedPost[];
  comments: ReportedComment[];
  hiddenPosts: Post[];
};
export type CollectionList = {
  collections: Collection[];
};
export type CollectionWrite = {
  title: string;
  startsOn: string;
  endsOn: string;
  coffeeIds: string[];
};
