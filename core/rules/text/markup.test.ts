import { html } from './markup';

test('values stay text, and nested templates stay markup', () => {
  const typed = `<b title="x">&'`;
  // prettier-ignore
  expect(html`<p title="${typed}">${[html`<i>${typed}</i>`, 0, null, false]}</p>`.html).toBe(
    '<p title="&lt;b title=&quot;x&quot;&gt;&amp;&#39;"><i>&lt;b title=&quot;x&quot;&gt;&amp;&#39;</i>0</p>'
  );
});
