import { readFileSync } from 'node:fs';
import { LINK_PREVIEW_LIMITS } from '@protocol/link-previews';
import { linkPreviewSchema } from '@protocol/message-content';
import { expect, test } from 'vitest';
import { parsePageMetadata } from './page-metadata';

function parseHtml(html: string, contentType = 'text/html') {
  return parsePageMetadata(new TextEncoder().encode(html), contentType);
}

test.for([
  ['windows-1251.html', 'Погода на завтра'],
  ['shift_jis.html', '明日の天気'],
  ['entities.html', "Fish & Chips – Mum's ‘best’ 🐟"],
  ['quotes-order-relative.html', 'A > B'],
])('the title of %s is %s', async ([fileName, expectedTitle]) => {
  const { title } = await parsePageMetadata(readFileSync(`test/fixtures/pages/${fileName}`), 'text/html');
  expect(title).toBe(expectedTitle);
});

test('the charset in the header overrides the one in the page', async () => {
  const { title } = await parseHtml(
    '<meta charset="windows-1251"><title>Größe</title>',
    'text/html; charset="UTF-8"',
  );
  expect(title).toBe('Größe');
});

test.for(['unknown-charset', 'utf-16'])('a page that declares %s is read as UTF-8', async (charset) => {
  expect((await parseHtml(`<meta charset="${charset}"><title>Größe</title>`)).title).toBe('Größe');
});

test('Open Graph is preferred to Twitter tags, and those to plain HTML', async () => {
  const metadata = await parseHtml(`
    <title>Plain</title><meta name="twitter:title" content="Twitter"><meta property="og:title" content="Open Graph">
    <meta name="description" content="Plain"><meta name="twitter:description" content="Twitter">`);
  expect(metadata).toMatchObject({ title: 'Open Graph', description: 'Twitter' });
});

test('the first of several values is used', async () => {
  const metadata = await parseHtml(`
    <title>First</title><title>Second</title>
    <meta name="twitter:image:src" content="/first.png"><meta name="twitter:image" content="/second.png">`);
  expect(metadata).toMatchObject({ title: 'First', imageReference: '/first.png' });
});

test('a blank value falls through to the next source', async () => {
  expect((await parseHtml('<meta property="og:title" content=" "><title>Plain</title>')).title).toBe('Plain');
});

test.for([
  '<svg><title>Icon</title></svg>',
  '<!-- <meta property="og:title" content="Comment"> -->',
  '<script>"<title>Script</title>"</script>',
])('%s does not supply the title', async (markup) => {
  expect((await parseHtml(`${markup}<body><title>Page</title>`)).title).toBe('Page');
});

test('entities are decoded once', async () => {
  expect((await parseHtml('<meta name="description" content="&amp;quot;">')).description).toBe('&quot;');
});

test('white space is collapsed', async () => {
  expect((await parseHtml('<title>\n  Lake\t Loop\n</title>')).title).toBe('Lake Loop');
});

test('tags after a large inline script are found', async () => {
  const html = `<script>${'x'.repeat(700_000)}</script><meta property="og:title" content="Late">`;
  expect((await parseHtml(html)).title).toBe('Late');
});

test('a long title is cut between grapheme clusters', async () => {
  const { title } = await parseHtml(`<title>${'👩🏽‍💻'.repeat(500)}</title>`);
  expect(title).toBe(`${'👩🏽‍💻'.repeat(LINK_PREVIEW_LIMITS.titleLength)}…`);
});

test('a title of one enormous grapheme cluster still fits a card', async () => {
  const { title } = await parseHtml(`<title>a${'\u0301'.repeat(9000)}</title>`);
  expect(linkPreviewSchema.shape.title.safeParse(title).success).toBe(true);
});
