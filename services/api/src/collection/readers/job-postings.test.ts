import { describe, expect, it } from 'vitest';
import { jobPage, pageWith } from '../../../test/job-site.ts';
import { NOW } from '../../../test/offer-lines.ts';
import { parseOffer } from '../../ingestion/reading/offer-record.ts';
import { readJobPostings } from './job-postings.ts';

const PAGE = new URL('https://jobs.example/offres/7');
const read = (html: string) => readJobPostings(html, PAGE);

describe('a JobPosting', () => {
  it('is read from a graph, with lists for single values, links between nodes and escaped HTML', () => {
    const posting = {
      '@type': ['JobPosting'],
      title: ['Chargé d&#039;accueil'],
      identifier: { '@type': 'PropertyValue', name: 'Hôtel Exemple', value: 42 },
      url: '/emploi/42',
      hiringOrganization: { '@id': '#employer' },
      jobLocation: [{ address: { addressLocality: 'Tamatave', addressCountry: 'MG' } }],
      jobLocationType: 'TELECOMMUTE',
      employmentType: ['FULL_TIME', 'INTERN'],
      industry: 'Restauration, hôtellerie',
      skills: ['Accueil, Anglais', { '@type': 'DefinedTerm', name: 'Excel' }],
      description: '&lt;p&gt;Un&lt;/p&gt;&lt;p&gt;Deux&lt;/p&gt;',
      datePosted: '2026-03-09',
      validThrough: '2026-04-01T12:00',
    };
    const [fields] = read(
      pageWith({ '@graph': [{ '@id': '#employer', name: 'Hôtel Exemple' }, posting] }),
    );
    expect(parseOffer({ ...fields, sourceId: 'jobs' }, NOW.getTime()).offer).toEqual({
      sourceId: 'jobs',
      externalId: '42',
      title: "Chargé d'accueil",
      company: 'Hôtel Exemple',
      city: 'Toamasina',
      remote: true,
      contractType: 'internship',
      sector: 'hospitality',
      skills: ['accueil', 'anglais', 'excel'],
      description: 'Un\n\nDeux',
      url: 'https://jobs.example/emploi/42',
      postedAt: '2026-03-08T21:00:00.000Z',
      expiresAt: '2026-04-01T09:00:00.000Z',
    });
  });

  it("takes its page's address when it has no id or link", () => {
    expect(read(jobPage('Juriste'))).toMatchObject([{ externalId: PAGE.href, url: PAGE.href }]);
  });

  it('keeps skills written as prose in the description', () => {
    const skills = 'Vous avez une bonne maîtrise de Sage.';
    expect(read(jobPage('Comptable', { description: 'Un', skills }))).toMatchObject([
      { skills: null, description: `Un\n\n${skills}` },
    ]);
  });

  it('may have raw line breaks in its texts', () => {
    const page = pageWith('{"@type":"JobPosting",\n"description":"Un\r\nDeux"}');
    expect(read(page)).toMatchObject([{ description: 'Un\nDeux' }]);
  });

  it('is a failure when broken, unlike other data of the page', () => {
    expect(() => read(pageWith('{"@type":"JobPosting",'))).toThrow(/not valid JSON/);
    expect(read(pageWith('{"@type":"WebSite",'))).toEqual([]);
  });
});
