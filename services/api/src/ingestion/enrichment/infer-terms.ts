import { CONTRACT_TYPES, type ContractType } from '@tolotra/shared';
import { agreedValue, anyOf, toBareText, type OfferText } from './offer-text.ts';

// Narrower than a contract label's spellings: in running text, "mission" and "service" name no contract.
const CONTRACT_IN_TEXT: Record<ContractType, RegExp> = {
  cdi: anyOf('cdi, duree indeterminee?, permanent (?:contract|position|role)'),
  cdd: anyOf('cdd, duree determinee?, (?<!par |\\bl )interim, interimaires?, fixed term'),
  mission: anyOf(`free ?lancer?s?, contrat de (?:prestation|consultance|consultation|service)s?,
    consultante? independante?, consultancy contract, independent contractor`),
  internship: anyOf(`stagiaires?, internship, interns?, alternante?s?, (?:en|d) alternance,
    (?<!early |late |this |growth |every |each )stage(?! of)`),
};
/** Before a contract's name, these make it a prospect, a past job or something that the job handles. */
const NOT_THIS_CONTRACT =
  anyOf(`possibilite, possible, perspectives?, debouch\\w+, pouvant, evolu\\w+,
  issue, apres, pas, sans, hors, not, experiences?, premier, gestion, gerer, redaction, rediger,
  suivi, encadr\\w+, supervis\\w+, former, coordonner, accueil\\w*, nos, des, les, manag\\w+`);

const REMOTE_WORK =
  anyOf(`tele ?travail, (?:travail\\w*|poste|100|entierement|totalement) a distance,
  travail\\w* (?:a domicile|depuis chez \\w+), home office, work\\w* from home, remotely,
  (?:full|fully|100|en|is) remote, remote (?:work|job|position|role|first)\\w*, ^remote$`);
const NOT_FULLY_REMOTE = anyOf(`pas, non, sans, aucun, ni, no, not, impossible, exclu, hybride?,
  partiel\\w*, (?<!par )jours?, (?<!a |per )days?, occasionnel\\w*, ponctuel\\w*, eventuel\\w*, apres, after`);

function firstContract(bare: string): { type: ContractType; before: string } | undefined {
  return CONTRACT_TYPES.map((type) => ({ type, index: bare.search(CONTRACT_IN_TEXT[type]) }))
    .filter(({ index }) => index >= 0)
    .sort((a, b) => a.index - b.index)
    .map(({ type, index }) => ({ type, before: bare.slice(0, index) }))[0];
}

/** The contract that a title or a tag names. */
export function findContractInTitle(title: string): ContractType | null {
  return firstContract(toBareText(title))?.type ?? null;
}

export function inferContractType({ title, clauses }: OfferText): ContractType | null {
  const inDescription = clauses.flatMap((clause) => {
    const found = firstContract(toBareText(clause));
    return found && !NOT_THIS_CONTRACT.test(found.before) ? [found.type] : [];
  });
  return findContractInTitle(title) ?? agreedValue(inDescription);
}

/** True only for a job that can be done from any city, which a few days at home is not. */
export function inferRemote({ fullTitle, clauses }: OfferText): boolean {
  const title = toBareText(fullTitle).replace(
    /\b(?:remote(?! sensing)|a distance$)/,
    'teletravail',
  );
  const mentions = [title, ...clauses.map(toBareText)].filter((bare) => REMOTE_WORK.test(bare));
  return mentions.length > 0 && !mentions.some((bare) => NOT_FULLY_REMOTE.test(bare));
}
