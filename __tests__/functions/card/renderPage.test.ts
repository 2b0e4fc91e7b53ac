import {parseHTML} from 'linkedom';
import {renderCardPage} from '../../../functions/src/card/renderPage';
import {buildCard} from '../../support/cardFactory';

const CARD_URL = 'https://cards.example/c/abc';

function renderHtml(fields) {
  return renderCardPage(buildCard({url: CARD_URL, photoUrl: 'photos/portrait', fields}), 'en');
}

function listElements(fields, selector) {
  return [...parseHTML(renderHtml(fields)).document.querySelectorAll(selector)];
}

function buildUniformFields(text) {
  return {
    name: text,
    title: text,
    company: text,
    bio: text,
    emails: [text],
    phones: [text],
    links: [`https://example.com/${text}`],
  };
}

test('markup in any field creates no element', () => {
  expect(listElements(buildUniformFields('"></title><em>Alex</em>'), 'em')).toEqual([]);
});

test('special characters in the name are shown as typed', () => {
  expect(listElements({name: 'Zoë <R&D> "Z"'}, 'h1')[0].textContent).toBe('Zoë <R&D> "Z"');
});

test('only http, https, mailto and tel links are rendered', () => {
  const allowedLinks = ['http://a.example', 'https://b.example', 'mailto:a@example.com', 'tel:112'];
  const links = [...allowedLinks, 'ftp://c.example', 'data:text/html,a', '//d.example'];

  const anchors = listElements({emails: [], links}, 'li a');

  expect(anchors.map(anchor => anchor.getAttribute('href'))).toEqual(allowedLinks);
});

test('the link preview has the name, the role and the photo', () => {
  const tags = listElements({title: 'Founder', company: 'Brightline'}, 'meta[property]');

  expect(
    Object.fromEntries(
      tags.map(tag => [tag.getAttribute('property'), tag.getAttribute('content')]),
    ),
  ).toMatchObject({
    'og:title': 'Alex Rossi',
    'og:description': 'Founder at Brightline',
    'og:image': `${CARD_URL}/photo`,
  });
});

test('the page has no script and loads only its own photo', () => {
  const resources = listElements({}, 'script, [src], [rel=stylesheet]');

  expect(resources.map(element => element.getAttribute('src'))).toEqual([`${CARD_URL}/photo`]);
});

test('a card with every field at its limit in three-byte characters is under 30 KB', () => {
  const html = renderHtml({
    name: '語'.repeat(200),
    title: '語'.repeat(100),
    company: '語'.repeat(100),
    bio: '語'.repeat(300),
    emails: Array(3).fill('a@'.padEnd(254, '語')),
    phones: Array(3).fill('+442079460958'),
    links: Array(6).fill('https://example.com/'.padEnd(200, '語')),
  });

  expect(Buffer.byteLength(html)).toBeLessThan(30_000);
});
