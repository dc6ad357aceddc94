import { buildBag, buildBrew } from '../../dev/testing/builders';
import { createPostDraft, deriveRequestId, postDraftSchema, validatePostDraft } from './postDraft';

const draft = { ...createPostDraft({}), text: 'Blueberry jam' };

test('a stored and restored draft keeps its request id', () => {
  const draftWithPhoto = { ...draft, photo: { fileName: 'cup.jpg', width: 4, height: 3 } };
  const restoredDraft = postDraftSchema.parse(JSON.parse(JSON.stringify(draftWithPhoto)));

  expect(deriveRequestId(restoredDraft)).toBe(deriveRequestId(draftWithPhoto));
});

test('an edited draft gets a new request id', () => {
  expect(deriveRequestId({ ...draft, text: 'Blackcurrant' })).not.toBe(deriveRequestId(draft));
});

test('two drafts with the same text get different request ids', () => {
  const otherDraft = { ...createPostDraft({}), text: draft.text };

  expect(deriveRequestId(otherDraft)).not.toBe(deriveRequestId(draft));
});

test.each([
  ['experience', 'Choose the brew you want to share.'],
  ['preview', 'Choose the coffee you want to preview.'],
  ['discussion', undefined],
] as const)('type %s without an attachment gets the error %p', (type, expected) => {
  expect(validatePostDraft({ ...draft, type }, {}).attachment).toBe(expected);
});

test('a brew that sync rejected cannot be attached', () => {
  const brew = buildBrew({ rejection: { code: 'validation_failed', fields: [] } });

  expect(validatePostDraft(draft, { brew, bag: buildBag() }).attachment).toMatch(
    /couldn't be synced/,
  );
});
