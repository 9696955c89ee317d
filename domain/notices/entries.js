/**
 * @typedef {object} Wording Sentences, as in sentences.js. All but the title may name `{person}`.
 * @property {string} title
 * @property {string} body Names no street address, since it outlives other people's accounts.
 * @property {string | null} [sms] With one, the notice is also texted, between "Chaabi:" and its
 *   link. It names up to three values, with a word between each two. Operators must register it again
 *   whenever it changes.
 * @property {keyof typeof import('../sms/links.js').LINKED_PAGES | null} [linksTo] Where that link
 *   leads, if not to the notice.
 * @property {true} [crossesBlocks] It is texted although its reader and `{person}` have a block.
 *
 * @typedef {object} Handling
 * @property {keyof typeof import('../accounts/topics.js').TOPICS} topic A variant may have its own.
 * @property {Record<string, import('./sentences.js').ValueKind>} values
 * @property {(notice: object) => [screen: string, params?: object]} [opens]
 * @property {{ text?: string, next: string, opens: [screen: string, params?: object] }} [ownPage] For
 *   news with no screen to open: what it means, and the button for what to do about it.
 * @property {Record<string, Partial<Wording>>} [variants] Other words for the same kind of news.
 *
 * @typedef {Wording & Handling} NoticeKind
 */

/**
 * A feature's kinds of notice, each with what they have in `common` unless it says otherwise.
 * @returns {Record<string, NoticeKind>}
 */
export const noticeKinds = (common, kinds) =>
  Object.fromEntries(Object.entries(kinds).map(([kind, own]) => [kind, { ...common, ...own }]));

/** Opens the page of the thing whose id a notice carries under `idName`. */
export const pageOf = (screen, idName) => (notice) => [screen, { id: notice[idName] }];
