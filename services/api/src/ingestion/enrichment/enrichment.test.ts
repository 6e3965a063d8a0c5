import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { SKILL_SYNONYMS } from '@tolotra/shared/vocabulary/skills';
import { describe, expect, it, vi } from 'vitest';
import { inferEmptyFields } from './enrich-fields.ts';
import { enrichLines } from './enrich-lines.ts';
import { EVERYDAY_SKILLS, LANGUAGE_SKILLS, OFFER_SPELLINGS } from './skill-guards.ts';

const infer = (title: string, description = '') => inferEmptyFields({ title, description });

describe('the sector', () => {
  it.each([
    ['COMPTABLES HÔTELLERIE (H/F)', '', 'finance'],
    ['Responsable administratif(ve) et financier(ère)', '', 'finance'],
    ['Développeuse web-réf:VENTE/01', '', 'it'],
    ['Business developer', '', 'sales'],
    ['Un(e) infirmier(ère)', '', 'health'],
    ['Social media manager', '', 'marketing'],
    ['Mpamily', '', 'manual_work'],
    ['Administratrice réseaux', '', 'it'],
    ['Ingénieur', 'Vous travaillez en Java avec Docker et PostgreSQL.', 'it'],
    ['Ingénieur', '', 'engineering'],
    ['Responsable', 'Sens de la qualité, bonne communication, formation assurée.', undefined],
    ['Coordinateur', 'Vous voyez le comptable chaque lundi.', undefined],
  ])('of %j with %j is %s', (title, description, sector) => {
    expect(infer(title, description).sector).toBe(sector);
  });
});

describe('the skills', () => {
  it.each([
    ['Maîtrise d’Excel et de SAGE 100.', ['excel', 'sage']],
    ['<ul><li>Node.js, C#, .NET</li><li>Anglais</li></ul>', ['node.js', 'c#', '.net', 'anglais']],
    ['Fluent English and bank reconciliations.', ['anglais', 'rapprochement bancaire']],
    ['JavaScript', ['javascript']],
    ['Next.js', undefined],
    ['Sous la supervision du chef de projet, vous tenez le reporting.', ['reporting']],
    ['Un excellent salaire net. You excel at your work.', undefined],
    ['Vous assistez la sage-femme.', undefined],
    ['Vous parlez avec nos clients français.', undefined],
    ['Notre cabinet de recrutement soigne la livraison de ses projets.', undefined],
    ['Aucune connaissance de Photoshop n’est demandée.', undefined],
    ['Envoyez votre CV au format Word. Voir https://jobs.example/offre.php', undefined],
  ])('in %j are %j', (description, skills) => {
    expect(infer('Agent', description).skills).toEqual(skills);
  });

  it('have guards only for skills that exist', () => {
    const guarded = [...EVERYDAY_SKILLS, ...LANGUAGE_SKILLS, ...Object.keys(OFFER_SPELLINGS)];
    expect(guarded.filter((skill) => !SKILL_SYNONYMS.has(skill))).toEqual([]);
  });
});

describe('the city', () => {
  it.each([
    ['Vendeur-réf:V/12 Tamatave', '', 'Toamasina'],
    ['Vendeur', 'Lieu de travail :\nAnkorondrano', 'Antananarivo'],
    ['Vendeur', 'Société basée à Tana. Le poste est à Majunga.', 'Mahajanga'],
    ['Vendeur', 'Vous serez basé(e) à Antsirabe, avec des déplacements à Toliara.', 'Antsirabe'],
    ['Vendeur', 'Vous appelez nos clients à Paris.', undefined],
    ['Vendeur', 'Vous appelez nos clients basés à Toamasina.', undefined],
    ['Vendeur', 'Dossier à déposer au bureau à Antananarivo.', undefined],
    ['Vendeur', 'Postes à Toliara et à Sambava.', undefined],
  ])('of %j with %j is %s', (title, description, city) => {
    expect(infer(title, description).city).toBe(city);
  });
});

describe('the contract', () => {
  it.each([
    ['Stagiaire RH', '', 'internship'],
    ['Agent', 'CDD de six mois, transformable en CDI.', 'cdd'],
    ['Agent', 'Stage de trois mois. Possibilité de CDI.', 'internship'],
    ['Agent', 'Contrat de prestation.', 'mission'],
    ['Agent', 'Votre mission : un service irréprochable.', undefined],
    ['Agent', 'Rédiger les CDD et encadrer deux stagiaires.', undefined],
    ['Agent', 'Join an early-stage company.', undefined],
    ['Directeur par intérim', 'Assurer l’intérim du chef.', undefined],
  ])('of %j with %j is %s', (title, description, type) => {
    expect(infer(title, description).contractType).toBe(type);
  });
});

describe('remote work', () => {
  it.each([
    ['Writer (remote)', '', true],
    ['Agent', 'Poste 100 % en télétravail.', true],
    ['Agent', 'En télétravail, 4 heures par jour.', true],
    ['Agent', 'Pas de télétravail.', undefined],
    ['Agent', 'Télétravail 2 jours par semaine.', undefined],
    ['Agent', 'You visit remote villages and give support à distance.', undefined],
  ])('of %j with %j is %s', (title, description, remote) => {
    expect(infer(title, description).remote).toBe(remote);
  });
});

describe('enrichment', () => {
  it('fills only what is empty', () => {
    const text = { title: 'Comptable en CDI à Tana', description: 'Télétravail.' };
    const given = {
      sector: 'Autre',
      city: 'Paris',
      contractType: 'CDD',
      remote: false,
      skills: ['x'],
    };
    expect(inferEmptyFields({ ...text, ...given })).toEqual({});
    expect(inferEmptyFields({ ...text, sector: ' ', city: null, skills: [] })).toEqual({
      sector: 'finance',
      city: 'Antananarivo',
      contractType: 'cdi',
      remote: true,
      skills: ['comptabilité'],
    });
  });

  it('keeps every line in its place, and those that it cannot read as they are', async () => {
    const kept = '\n{"title":\n{"externalId":12345678901234567890,"title":"Juriste"}\n';
    const listener = { onOffer: vi.fn(), onUnreadable: vi.fn() };
    const input = Readable.from([Buffer.from(`${kept}{"title":"Juriste","extra":1}`)]);
    const output = await buffer(Readable.from(enrichLines(input, listener)));
    expect(output.toString()).toBe(`${kept}{"title":"Juriste","extra":1,"sector":"legal"}\n`);
    expect(listener.onUnreadable.mock.calls).toEqual([['line 2', expect.stringMatching(/JSON/)]]);
  });
});
