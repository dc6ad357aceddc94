import { createAction } from '@reduxjs/toolkit';
import type { FeedSnapshot } from '../../services/persistence/feedStorage';

export const feedSnapshotLoaded = createAction<FeedSnapshot>('feed/feedSnapshotLoaded');

/** The posts with these ids were hidden or deleted, or the viewer may no longer read them. */
export const postsRemoved = createAction<string[]>('feed/postsRemoved');

export const socketConnected = createAction('feed/socketConnected');
