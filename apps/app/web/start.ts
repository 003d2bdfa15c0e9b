// Runs before the first paint. It loads the app only in a browser that can run
// it, and otherwise says why not, so it keeps to the syntax of ES2015.
declare const APP: string;

const page = document.documentElement;

/** These came with Chrome 110, Firefox 115 and Safari 16.4. An older Safari throws. */
const isRecent = () =>
  "toSorted" in Array.prototype && new RegExp("(?<=a)b").test("ab");

function findObstacle(): string | null {
  let obstacle = "old";
  try {
    if (!isRecent()) return obstacle;
    if (!isSecureContext) return "insecure";
    obstacle = "storage";
    // A chosen theme must never flash another.
    page.style.background = localStorage.getItem("page-colour") || "";
    return indexedDB && navigator.locks ? null : obstacle;
  } catch (_error) {
    return obstacle;
  }
}

function explain(obstacle: string): void {
  const notice = document.getElementById(obstacle);
  if (notice) notice.hidden = false;
}

function loadApp(): void {
  const script = document.createElement("script");
  const reload = document.getElementById("reload");
  if (reload) reload.onclick = () => location.reload();
  // Extensions and in-app browsers add scripts, whose errors do not stop the app.
  const crashed = ({ filename }: ErrorEvent) =>
    filename === script.src && explain("failed");
  addEventListener("error", crashed);
  script.onerror = () => explain("failed");
  script.onload = () => removeEventListener("error", crashed);
  script.src = APP;
  document.body.appendChild(script);
}

const obstacle = findObstacle();
addEventListener("DOMContentLoaded", () =>
  obstacle ? explain(obstacle) : loadApp(),
);

export {};
