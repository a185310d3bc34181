/** A browser runs nothing of a page that is put away. Its work goes out when the page is shown again. */
export function sendInBackground(): void {}
