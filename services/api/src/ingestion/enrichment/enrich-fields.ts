import type { Fields } from '../reading/json-lines.ts';
import { findSector } from '../spellings/sector-spellings.ts';
import { inferCity } from './infer-city.ts';
import { inferSector } from './infer-sector.ts';
import { inferSkills } from './infer-skills.ts';
import { inferContractType, inferRemote } from './infer-terms.ts';
import { readOfferText } from './offer-text.ts';

function isEmpty(value: unknown): boolean {
  if (Array.isArray(value)) return value.every(isEmpty);
  return (
    value === undefined || value === null || (typeof value === 'string' && value.trim() === '')
  );
}

function textOf(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

/** What the title and description say for the fields that the source left empty. */
export function inferEmptyFields(fields: Fields): Fields {
  const text = readOfferText(textOf(fields.title), textOf(fields.description));
  const sector = findSector(textOf(fields.sector)) ?? inferSector(text);
  const inferences: Record<string, () => unknown> = {
    sector: () => sector,
    skills: () => inferSkills(text, sector),
    city: () => inferCity(text),
    contractType: () => inferContractType(text),
    remote: () => inferRemote(text) || null,
  };
  return Object.fromEntries(
    Object.entries(inferences)
      .filter(([name]) => isEmpty(fields[name]))
      .map(([name, infer]) => [name, infer()] as const)
      .filter(([, value]) => !isEmpty(value)),
  );
}
