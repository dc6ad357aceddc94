import type { ReportQueue } from '../../../services/api/generated';
import { replaceFields, respondWithJson } from '../responders';
import { buildRemoteScenes, buildRoute, type SceneTable } from '../scene';
import { COLLECTION_ID, type SamplePost } from '../seedRecords';
import { pressControl } from '../steps';

const REPORTS_PATH = '/curation/reports';
const COLLECTIONS_PATH = '/curation/collections';

const login = 'curator';
const reports = { login, route: buildRoute('Curation') };
const collections = { ...reports, steps: [pressControl('Collections', 'tab')] };
const editor = { login, route: buildRoute('CollectionEditor', { collectionId: COLLECTION_ID }) };
const emptyEditor = { login, route: buildRoute('CollectionEditor') };

export function buildCurationScenes(post: SamplePost): SceneTable {
  const commentQueue: ReportQueue = {
    posts: [],
    comments: [{ comment: { ...post, postId: post.id }, reports: [{ reason: 'spam', count: 2 }] }],
    hiddenPosts: [{ ...post, status: 'hidden' }],
  };

  return {
    ...buildRemoteScenes('curation', REPORTS_PATH, reports),
    'curation-empty': {
      ...reports,
      responses: { [REPORTS_PATH]: replaceFields({ posts: [], comments: [], hiddenPosts: [] }) },
    },
    'curation-comments': {
      ...reports,
      responses: { [REPORTS_PATH]: respondWithJson(commentQueue) },
    },

    ...buildRemoteScenes('curation-collections', COLLECTIONS_PATH, collections),
    'curation-collections-empty': {
      ...collections,
      responses: { [COLLECTIONS_PATH]: replaceFields({ collections: [] }) },
    },

    ...buildRemoteScenes('curation-editor', COLLECTIONS_PATH, editor),
    'curation-editor-empty': emptyEditor,
    'curation-editor-invalid': { ...emptyEditor, steps: [pressControl('Save collection')] },
    'curation-editor-search': { ...editor, steps: [pressControl('Add coffees')] },
    'curation-editor-delete-sheet': { ...editor, steps: [pressControl('Delete collection')] },
  };
}
