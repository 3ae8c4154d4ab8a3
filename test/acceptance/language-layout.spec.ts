import { languageNames, languages } from '@dealbook/domain/text/language';
import { SAMPLE_EMAILS } from '../../dev/sample-book/emails';
import { button } from './support/entry';
import { expect } from './support/fixtures';
import { expectNoLayoutFaults, SMALL_PHONE_DISPLAYS } from './support/layout';
import { routes, sampleAddresses, test, visit } from './support/screens';
import { signIn } from './support/sign-in';

for (const language of languages.filter((code) => code !== 'en')) {
  test(`language: every screen of the book fits a small phone and large text in ${language}`, async ({
    page,
    backend,
  }) => {
    test.setTimeout(routes({ inBook: true }).length * 15_000);
    const getAddress = await sampleAddresses(backend);
    await signIn(page, backend, SAMPLE_EMAILS.owner);
    await visit(page, '/');
    await visit(page, '/settings');
    await button(page, 'App language English').click();
    await page.getByRole('radio', { name: languageNames[language] }).click();
    await expect(page.locator('html')).toHaveAttribute('lang', language);

    for (const route of routes({ inBook: true })) {
      await visit(page, getAddress(route));
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      await expectNoLayoutFaults(page, route, SMALL_PHONE_DISPLAYS);
    }
  });
}
