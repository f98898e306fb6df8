import {readFile} from 'node:fs/promises';

const SQL_SECTION_PATTERN = /^## (.+)$[^]*?^```sql$([^]*?)^```$/gm;

/** Maps each second-level heading of `docs/fileName` to the SQL block that follows it. */
export async function readGuideSql(fileName) {
    const markdown = await readFile(new URL(`../../../docs/${fileName}`, import.meta.url), 'utf8');
    return new Map(Array.from(markdown.matchAll(SQL_SECTION_PATTERN), ([, heading, sql]) => [heading, sql]));
}
