const SPARE_ENTRY = 'tolotra-back';
const claims: (() => void)[] = [];

// The app is one page, so Back needs a spare history entry to use up instead of leaving it.
function keepSpareEntry(): void {
  if (history.state !== SPARE_ENTRY) history.pushState(SPARE_ENTRY, '');
}

window.addEventListener('popstate', () => {
  if (history.state === SPARE_ENTRY) return;
  const onBack = claims.at(-1);
  if (!onBack) return history.back();
  keepSpareEntry();
  onBack();
});

export function claimBackButton(onBack: () => void): () => void {
  claims.push(onBack);
  keepSpareEntry();
  return () => void claims.splice(claims.indexOf(onBack), 1);
}
