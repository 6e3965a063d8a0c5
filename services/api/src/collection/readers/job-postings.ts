import { findCity } from '@tolotra/shared/vocabulary/cities';
import { load } from 'cheerio/slim';
import { InputError } from '../../ingestion/reading/input-error.ts';
import { isFields, type Fields } from '../../ingestion/reading/json-lines.ts';
import { findContractType } from '../../ingestion/spellings/contract-spellings.ts';
import { findSector } from '../../ingestion/spellings/sector-spellings.ts';

const MAX_NESTING = 8;
/** A longer item is a sentence, which no profile's skill would ever equal. */
const MAX_SKILL_WORDS = 4;
const JSON_STRING = /"[^"\\]*(?:\\.[^"\\]*)*"/gs;

/** In JSON-LD any value may be a list. */
function listOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [value];
}

/** The texts of a value that may be a text, an object that holds one under `keys`, or a list of either. */
function textsOf(value: unknown, keys = ['name']): string[] {
  return listOf(value).flatMap((item) => {
    const held = isFields(item) ? [...keys, '@value'].flatMap((key) => item[key]) : [item];
    return held
      .flatMap((one) => (typeof one === 'string' || typeof one === 'number' ? [String(one)] : []))
      .filter((text) => text.trim() !== '')
      .slice(0, 1);
  });
}

function nodesOf(value: unknown, depth = 0): Fields[] {
  if (depth > MAX_NESTING) return [];
  return listOf(value)
    .filter(isFields)
    .flatMap((node) => [
      node,
      ...['@graph', 'mainEntity'].flatMap((key) => nodesOf(node[key], depth + 1)),
    ]);
}

function parseScript(script: string, pageUrl: URL): unknown {
  const json = script
    .replace(/^\s*(?:<!--|(?:\/\/\s*)?<!\[CDATA\[)|(?:-->|(?:\/\/\s*)?\]\]>)\s*$/g, '')
    // Templates often leave a description's line breaks unescaped.
    .replace(JSON_STRING, (text) => text.replace(/\r?\n/g, '\\n').replace(/[\r\t]/g, ' '));
  try {
    return JSON.parse(json);
  } catch {
    throw new InputError(`${pageUrl.href} has a JobPosting that is not valid JSON`);
  }
}

function toFields(posting: Fields, nodes: Fields[], pageUrl: URL): Fields {
  const linked = (value: unknown): unknown[] =>
    listOf(value).map((item) =>
      isFields(item) && item['@id']
        ? { ...nodes.find((node) => node['@id'] === item['@id']), ...item }
        : item,
    );
  const addresses = linked(posting.jobLocation).flatMap((place) =>
    isFields(place) && place.address ? linked(place.address) : [place],
  );
  const [locality] = textsOf(addresses, ['addressLocality', 'name']);
  const [link = ''] = textsOf(posting.url, ['@id']);
  const url = URL.parse(link, pageUrl.href)?.href ?? pageUrl.href;
  const skills = textsOf(posting.skills).flatMap((text) => text.split(/[,\n]/));
  const areTags = skills.every((skill) => skill.trim().split(' ').length <= MAX_SKILL_WORDS);
  // A label that names nothing, such as FULL_TIME, is left out so that the text can fill the field.
  return {
    externalId: textsOf(posting.identifier, ['value'])[0] ?? url,
    title: textsOf(posting.title)[0] ?? textsOf(posting.name)[0],
    company: textsOf(linked(posting.hiringOrganization))[0],
    city: locality ?? findCity(textsOf(addresses, ['addressRegion', 'streetAddress']).join()),
    remote: /telecommute/i.test(textsOf(posting.jobLocationType).join()) || null,
    contractType: findContractType(textsOf(posting.employmentType).join()),
    sector: findSector(
      [posting.occupationalCategory, posting.industry].flatMap((v) => textsOf(v)).join(),
    ),
    skills: areTags ? skills : null,
    description: [
      ...textsOf(posting.description),
      ...(areTags ? [] : textsOf(posting.skills)),
    ].join('\n\n'),
    url,
    postedAt: textsOf(posting.datePosted)[0],
    expiresAt: textsOf(posting.validThrough)[0],
  };
}

/** The schema.org JobPostings of a page, as ingestion records with no source. */
export function readJobPostings(html: string, pageUrl: URL): Fields[] {
  const $ = load(html);
  const nodes = $('script[type^="application/ld+json" i]')
    .toArray()
    .map((script) => $(script).text())
    .filter((script) => script.includes('JobPosting'))
    .flatMap((script) => nodesOf(parseScript(script, pageUrl)));
  return nodes
    .filter((node) => textsOf(node['@type']).some((type) => /\bJobPosting$/.test(type)))
    .map((posting) => toFields(posting, nodes, pageUrl));
}
