import { randomUUID } from 'node:crypto';
import type { Bag, BagWrite, Brew, BrewWrite, NewPost, Post } from '../../services/api/generated';
import { createUniqueSuffix, type TestUser } from './accounts';

function buildNewRecord(): Pick<BagWrite, 'id' | 'baseVersion' | 'updatedAt'> {
  return { id: randomUUID(), baseVersion: 0, updatedAt: new Date().toISOString() };
}

function findRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find(candidate => candidate.id === id);
  if (record === undefined) {
    throw new Error(`sync response has no record with id ${id}`);
  }
  return record;
}

/** Creates a bag through the API, by default of a roaster and coffee that no other test uses. */
export async function createBag(user: TestUser, fields: Partial<BagWrite> = {}): Promise<Bag> {
  const suffix = createUniqueSuffix();
  const bag: BagWrite = {
    ...buildNewRecord(),
    roasterName: `Ridge ${suffix}`,
    beanName: `Hambela ${suffix}`,
    ...fields,
  };
  const { bags } = await user.api.syncLogbook({ bags: [bag] });
  return findRecord(bags, bag.id);
}

/** Creates a brew through the API, by default a private 18 g to 280 g pour over. */
export async function createBrew(
  user: TestUser,
  bag: Bag,
  fields: Partial<BrewWrite> = {},
): Promise<Brew> {
  const brew: BrewWrite = {
    ...buildNewRecord(),
    bagId: bag.id,
    method: 'pour_over',
    brewedAt: new Date().toISOString(),
    doseG: 18,
    waterG: 280,
    visibility: 'private',
    ...fields,
  };
  const { brews } = await user.api.syncLogbook({ brews: [brew] });
  return findRecord(brews, brew.id);
}

/** Publishes a post through the API, by default a discussion with a unique text. */
export function createPost(user: TestUser, fields: Partial<NewPost> = {}): Promise<Post> {
  const post: NewPost = {
    id: randomUUID(),
    type: 'discussion',
    text: `Which grinder do you use? ${createUniqueSuffix()}`,
    ...fields,
  };
  return user.api.request('POST', '/posts', post);
}
