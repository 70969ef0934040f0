// A wide window shows the phone frame, whose iframe loads this page again at phone size. The iframe
// confines dialogs and `useWindowDimensions` to the phone.
const wideWindowQuery = matchMedia('(min-width: 900px) and (pointer: fine)');
const frameTemplate = document.querySelector<HTMLTemplateElement>('#frame');

if (frameTemplate && wideWindowQuery.matches) {
  document.body.replaceChildren(frameTemplate.content);
} else {
  document.documentElement.classList.toggle('framed', window.parent !== window);
  await import('./main');
}

export {};
