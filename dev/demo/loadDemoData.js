export async function loadDemoData() {}

export async function describeDemoLogins() {
  return '';
}
