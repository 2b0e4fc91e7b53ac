import {parseHTML} from 'linkedom';
import {readProfile} from '../../extension/src/content/readProfile';
import {
  buildCardPage,
  buildClassicPage,
  buildPage,
  buildPublicPage,
  EXPECTED_DIMENSIONS,
  PHOTO_URL,
} from './profilePages';

function readHtml(html) {
  return readProfile(parseHTML(html).document);
}

describe.each([
  ['card', buildCardPage()],
  ['classic', buildClassicPage()],
])('the %s layout', (_layout, html) => {
  test('yields the name, the photo and all 13 dimensions', () => {
    expect(readHtml(html)).toEqual({
      name: 'Inês Valdemar',
      photoUrl: PHOTO_URL,
      dimensions: EXPECTED_DIMENSIONS,
    });
  });

  test('yields the current role from a German page', () => {
    const germanHtml = html
      .replaceAll('Experience', 'Berufserfahrung')
      .replaceAll('Mar 2024 - Present', 'März 2024–Heute');

    expect(readHtml(germanHtml).dimensions.currentRole).toEqual({
      title: 'Head of Design',
      organization: 'Tidewater',
      period: 'März 2024–Heute',
    });
  });

  test('yields no current role when every role has ended', () => {
    expect(readHtml(html.replaceAll('Present', 'Dec 2026')).dimensions).not.toHaveProperty(
      'currentRole',
    );
  });
});

test('sections that have not loaded are left out', () => {
  const {dimensions} = readHtml(buildCardPage({sectionCount: 0}));

  expect(Object.keys(dimensions)).toEqual(['headline', 'location', 'summary']);
});

test('the photo of a mutual connection is not taken for a missing profile photo', () => {
  const photo = `<img src="${PHOTO_URL}">`;
  const html = buildCardPage().replace(photo, '').replace('<p>500+', `${photo}<p>500+`);

  expect(readHtml(html).photoUrl).toBeUndefined();
});

test('the public layout yields the values that are not masked', () => {
  expect(readHtml(buildPublicPage()).dimensions).toEqual({
    headline: EXPECTED_DIMENSIONS.headline,
    location: 'Lisbon, Portugal',
    summary: EXPECTED_DIMENSIONS.summary,
    currentRole: {title: 'Head of Design', organization: 'Tidewater', period: '2024'},
    education: [{title: 'University of Porto', organization: null, period: '2012 - 2014'}],
    languages: ['Portuguese'],
    honors: [{title: 'Golden Compass', organization: null, period: null}],
  });
});

test('the public layout yields no current role when its title is masked', () => {
  expect(readHtml(buildPublicPage({jobTitle: ['**** ** ******']})).dimensions).not.toHaveProperty(
    'currentRole',
  );
});

test.each([
  ['a sign-in wall', '<section><h1>Join LinkedIn</h1></section>'],
  ['malformed structured data', '<script type="application/ld+json">{</script>'],
])('a page with %s is not recognized', (_content, body) => {
  expect(readHtml(buildPage(body))).toBeNull();
});
