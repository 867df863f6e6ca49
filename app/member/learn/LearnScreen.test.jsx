import { act, fireEvent, screen } from '@testing-library/react-native';

import { addArticle } from '../../../dev/testing/articles';
import { launchSignedIn, setUpFakeApi } from '../../../dev/testing/phone';
import { postReadings } from '../../../dev/testing/readings';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
  selectTab,
} from '../../../dev/testing/userActions';

const UNTRUSTED_MARKDOWN = `
Read [the secure page](https://example.com/guide) or [the insecure page](http://example.com).

<b>Raw HTML</b>

![Tracker](https://example.com/pixel.png) [![Banner](https://example.com/banner.png)](tel:123)
`;

const api = setUpFakeApi();

async function openLearn(profile) {
  const phone = await launchSignedIn(api, await api.createMember(profile));
  await selectTab('Learn');
  return phone;
}

async function openArticle(title) {
  const phone = await openLearn();
  await enterText('Search articles', title);
  await pressButton(title);
  await screen.findByRole('heading', { name: title });
  return phone;
}

test('says why an article is suggested', async () => {
  await openLearn({ smoker: true });

  expect(await screen.findByText('Helps with stopping smoking')).toBeOnTheScreen();
});

test('shows the empty text when no article has both the pillar and the condition', async () => {
  await openLearn();
  await selectOption('Social support');
  await selectOption('Arthritis');

  expect(await screen.findByText('No articles for this filter')).toBeOnTheScreen();
});

describe('the reader', () => {
  beforeAll(() => addArticle(api, { title: 'Untrusted', bodyMarkdown: UNTRUSTED_MARKDOWN }));

  test('renders the headings of an article that a search found', async () => {
    await openArticle('Why a walk after meals helps');

    expect(screen.getByRole('heading', { name: 'One thing to try' })).toBeOnTheScreen();
  });

  test('opens an article again while offline', async () => {
    const phone = await openArticle('Why a walk after meals helps');
    await pressButton('Back');
    act(() => phone.network.setIsOnline(false));
    await pressButton('Why a walk after meals helps');

    expect(await screen.findByText('One thing to try')).toBeOnTheScreen();
  });

  test('leads on to the next suggested article', async () => {
    await openArticle('Why a walk after meals helps');
    await pressButton('A simple way to build a balanced plate');

    expect(
      await screen.findByRole('heading', { name: 'A simple way to build a balanced plate' }),
    ).toBeOnTheScreen();
  });

  test('leads back to Learn from an article that was archived meanwhile', async () => {
    await addArticle(api, { id: 'archived-article', title: 'Archived' });
    await openLearn();
    await enterText('Search articles', 'Archived');
    await screen.findByRole('button', { name: 'Archived' });
    api.database
      .getTable('articles')
      .updateRows({ id: 'archived-article' }, { archivedAt: '2027-01-02T00:00:00.000Z' });
    await pressButton('Archived');
    await pressButton('See all articles');

    expect(await screen.findByLabelText('Search articles')).toBeOnTheScreen();
  });

  test('shows raw HTML as text', async () => {
    await openArticle('Untrusted');

    expect(screen.getByText('<b>Raw HTML</b>')).toBeOnTheScreen();
  });

  test('renders no image', async () => {
    await openArticle('Untrusted');

    expect(screen.root.findAllByType('Image')).toHaveLength(0);
  });

  test('opens only the https link', async () => {
    const phone = await openArticle('Untrusted');
    fireEvent.press(screen.getByText('the insecure page'));
    await pressControl('link', 'the secure page');

    expect(phone.links.openedUrls).toEqual(['https://example.com/guide']);
  });
});

describe('the BMI score factor', () => {
  async function openBmiArticles(profile) {
    const member = await api.createMember(profile);
    await postReadings(member, { weight_kg: 80, systolic: 118 });
    await launchSignedIn(api, member);
    await pressButton(/^Health score: 90/);
    await pressButton('BMI 26.1');
  }

  test('links to the articles that help with it', async () => {
    await openBmiArticles();

    expect(await screen.findByText('Making sense of weight and waist')).toBeOnTheScreen();
  });

  test('links to pregnancy reading in pregnancy', async () => {
    await openBmiArticles({ sex: 'female', conditions: ['pregnancy'] });

    expect(await screen.findByText('Staying active in pregnancy')).toBeOnTheScreen();
  });
});
