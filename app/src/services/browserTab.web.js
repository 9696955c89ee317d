export function nameTab(title) {
  document.title = title ? `${title} · Chaabi` : 'Chaabi';
}
