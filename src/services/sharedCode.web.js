let loading = null;

function run(src) {
  return new Promise((onload, onerror) => {
    document.body.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  }).catch((error) => {
    loading = null;
    throw error;
  });
}

/** Fetches the code that on-demand screens share, which scripts/web/shared-chunk.js keeps out of the first screen. */
export async function loadSharedCode() {
  const src = document.getElementById('shared-code')?.dataset.src;
  if (src) await (loading ??= run(src));
}
