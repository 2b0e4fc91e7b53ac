import {mergeEnrichment} from '../../../functions/src/integrations/profiles/mergeCapture';
import {EXPECTED_DIMENSIONS} from '../../extension/profilePages';
import {NOW} from '../../support/factories';

const {currentRole} = EXPECTED_DIMENSIONS;
const NEW_ROLE = {title: 'Founder', organization: 'Keel', period: 'Jan 2027 - Present'};
const ENDED_ROLE = {...currentRole, period: 'Mar 2024 - Dec 2026'};

function mergeDimensions(captured) {
  return mergeEnrichment(
    {
      id: 'ines',
      contactId: 'ines',
      dimensions: EXPECTED_DIMENSIONS,
      roleChanges: [],
      capturedAt: 0,
    },
    captured,
    NOW,
  );
}

test('the same capture changes no dimension', () => {
  expect(mergeDimensions(EXPECTED_DIMENSIONS).dimensions).toEqual(EXPECTED_DIMENSIONS);
});

test('a dimension that the page did not show stays', () => {
  expect(mergeDimensions({location: 'Porto'}).dimensions).toEqual({
    ...EXPECTED_DIMENSIONS,
    location: 'Porto',
  });
});

test('a list keeps the items that the page did not show', () => {
  expect(mergeDimensions({skills: ['Sailing', 'research']}).dimensions.skills).toEqual([
    'Sailing',
    'research',
    'Prototyping',
  ]);
});

test('an entry from the public layout does not replace a more detailed one', () => {
  const education = [{title: 'University of Porto', organization: null, period: null}];

  expect(mergeDimensions({education}).dimensions.education).toEqual(EXPECTED_DIMENSIONS.education);
});

test('a new current role is recorded as a role change', () => {
  expect(mergeDimensions({currentRole: NEW_ROLE}).roleChanges).toEqual([
    {previousRole: currentRole, currentRole: NEW_ROLE, capturedAt: NOW},
  ]);
});

test('the previous role becomes a past role with its end date', () => {
  const {dimensions} = mergeDimensions({currentRole: NEW_ROLE, pastRoles: [ENDED_ROLE]});

  expect(dimensions.pastRoles).toEqual([ENDED_ROLE, ...EXPECTED_DIMENSIONS.pastRoles]);
});

test('an additional concurrent role is no role change', () => {
  expect(mergeDimensions({currentRole: NEW_ROLE, pastRoles: [currentRole]}).roleChanges).toEqual(
    [],
  );
});

test('a role that the page shows as ended is no longer current', () => {
  expect(mergeDimensions({pastRoles: [ENDED_ROLE]}).dimensions).not.toHaveProperty('currentRole');
});
