import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toPlainText } from './plain-text.ts';

describe('plain text', () => {
  it.each([
    ['Syst&egrave;me d&#039;information R&amp;D', "Système d'information R&D"],
    ['\u001b[32mVert\u001b[0m', 'Vert'],
    ['PPC &amp;amp; SEO', 'PPC & SEO'],
    ['<h2>Missions</h2><p>Un\ndeux<br>trois</p>', 'Missions\n\nUn deux\ntrois'],
    ['Profil :<ul><li>Excel</li><li><b>Sage</b></li></ul>', 'Profil :\n• Excel\n• Sage'],
    ['<b>Missions</b>\n- saisir\n- classer', 'Missions\n- saisir\n- classer'],
    ['<table><tr><td>Lieu</td><td>Tana</td></tr><tr><td>CDI</td></tr></table>', 'Lieu Tana\nCDI'],
    ['&lt;p&gt;Caf&amp;eacute;&lt;/p&gt;&lt;p&gt;Thé&lt;/p&gt;', 'Café\n\nThé'],
    ['<p>Oui</p><script>alert(1)</script><style>p{}</style><img src=x>', 'Oui'],
    ['<p>Écrire à <rh@jobs.example> si âge < 30</p>', 'Écrire à <rh@jobs.example> si âge < 30'],
    ['<p>La balise &lt;div&gt;</p>', 'La balise <div>'],
    ['a\u0000b\u001b\u202e\tc \r\n\r\n\r\n d\ud83d', 'ab c\n\nd'],
  ])('reads %j', (text, plain) => {
    expect(toPlainText(text)).toBe(plain);
  });

  it.each(['Âge <30 ans et >18\nList<T> <rh@jobs.example>', 'R&D, ?a=1&copy=2', 'Équipe 👩‍💻'])(
    'leaves %j as it is',
    (text) => expect(toPlainText(text)).toBe(text),
  );

  it('survives markup nested without end', () => {
    expect(toPlainText(`Début${'<div>'.repeat(20_000)}`)).toMatch(/^Début/);
  });

  it('never gives what a database or a terminal would choke on', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('<p>', '&#0;', '&#27;', '\ud800'),
    );
    const property = fc.property(fc.array(piece), (pieces) => {
      expect(toPlainText(pieces.join(''))).not.toMatch(/[^\P{Cc}\n]|\p{Cs}/u);
    });
    fc.assert(property, { seed: 1 });
  });
});
