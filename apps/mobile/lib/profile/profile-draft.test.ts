import { profileCriteriaSchema } from '@tolotra/shared/schemas/profile';
import fc from 'fast-check';

import {
  addTypedSkills,
  EMPTY_DRAFT,
  findTypedSkillFault,
  toCriteria,
  typeSkills,
} from './profile-draft';

const ANSWERED = {
  ...EMPTY_DRAFT,
  goal: 'new_job',
  sectors: ['finance'],
  city: 'Toamasina',
  contractTypes: ['cdi'],
  availability: 'immediate',
};
const numbered = (count) => Array.from({ length: count }, (_, index) => `skill ${index}`);

test('a pasted list becomes tags, without blanks or repeats, and its last word stays typed', () => {
  expect(typeSkills(EMPTY_DRAFT, ' Excel ,, EXCÉL; Sage  Paie\nC++, wo')).toMatchObject({
    skills: ['excel', 'sage paie', 'c++'],
    typedSkill: 'wo',
  });
});

test('a space can be typed inside a skill', () => {
  expect(typeSkills(EMPTY_DRAFT, 'sage ').typedSkill).toBe('sage ');
});

test('a skill still in the box is saved', () => {
  expect(toCriteria({ ...ANSWERED, typedSkill: 'Word' }).skills).toEqual(['word']);
});

test('skills past the twentieth stay in the box, and hold up the save', () => {
  const draft = typeSkills({ ...ANSWERED, skills: numbered(19) }, 'word, sage, excel');
  expect(draft.skills).toHaveLength(20);
  expect(draft.typedSkill).toBe('sage, excel');
  expect(findTypedSkillFault(draft)).toBe('tooManySkills');
  expect(toCriteria(draft)).toBeNull();
});

test('a skill that is too long stays in the box, and the others are added', () => {
  const long = 'x'.repeat(61);
  const draft = addTypedSkills({ ...ANSWERED, typedSkill: `${long}, word` });
  expect(draft).toMatchObject({ skills: ['word'], typedSkill: long });
  expect(findTypedSkillFault(draft)).toBe('skillTooLong');
});

test('the server takes unchanged every profile that the form lets through', () => {
  const typed = fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ maxLength: 70 })), {
    maxLength: 24,
    size: 'max',
  });
  fc.assert(
    fc.property(typed, (entries) => {
      const criteria = toCriteria(typeSkills(ANSWERED, entries.join(',')));
      fc.pre(criteria !== null);
      expect(profileCriteriaSchema.parse(criteria)).toEqual(criteria);
    }),
    { seed: 1 },
  );
});
