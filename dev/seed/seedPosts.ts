import path from 'node:path';
import { subMinutes } from 'date-fns/subMinutes';
import type { Client } from 'pg';
import members from './members.json';
import posts from './posts.json';
import type { GetAccount, SeedAccount } from './seedAccounts';
import { deriveId } from './seedValues';

type SeedPost = (typeof posts)[number];

async function publishPost(author: SeedAccount, id: string, post: SeedPost): Promise<void> {
  const coffee = author.coffeesByBeanName.get(post.beanName ?? '');
  const attachment =
    post.type === 'experience' ? { brewId: coffee?.latestBrewId } : { coffeeId: coffee?.coffeeId };
  const photo = post.photo ? await author.api.uploadPhoto(path.join(__dirname, post.photo)) : null;
  await author.api.request('POST', '/posts', {
    ...attachment,
    id,
    type: post.type,
    text: post.text,
    photoKey: photo?.key,
  });
}

/** The API stamps rows with the current time, so their age is set in SQL. */
async function backdateRow(
  database: Client,
  table: 'posts' | 'comments',
  id: string,
  ageHours: number,
): Promise<void> {
  const createdAt = subMinutes(new Date(), ageHours * 60);
  await database.query(`UPDATE ${table} SET created_at = $1 WHERE id = $2`, [createdAt, id]);
}

async function seedPost(database: Client, getAccount: GetAccount, post: SeedPost): Promise<void> {
  const { ageHours, likeCount, comments = [], reports = [] } = post;
  const postId = deriveId(post.text);
  await publishPost(getAccount(post.author), postId, post);
  await backdateRow(database, 'posts', postId, ageHours);

  for (const { handle } of members.slice(0, likeCount)) {
    await getAccount(handle).api.request('POST', `/posts/${postId}/like`);
  }
  for (const [index, { author, text }] of comments.entries()) {
    const id = deriveId(text);
    await getAccount(author).api.request('POST', `/posts/${postId}/comments`, { id, text });
    await backdateRow(database, 'comments', id, ageHours / (index + 2));
  }
  for (const { reporter, reason } of reports) {
    await getAccount(reporter).api.request('POST', `/posts/${postId}/report`, { reason });
  }
}

/** Publishes posts.json with its likes, comments and reports. */
export async function seedPosts(database: Client, getAccount: GetAccount): Promise<void> {
  for (const post of posts) {
    await seedPost(database, getAccount, post);
  }
}
