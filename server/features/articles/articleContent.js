export async function loadArticleContent() {}
