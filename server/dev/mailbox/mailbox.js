const POLL_INTERVAL_MS = 2000;
const timeFormat = new Intl.DateTimeFormat(undefined, {
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
});

let emails = [];
let pushes = [];

function getElement(id) {
  return document.getElementById(id);
}

function describeEmail(email) {
  return {
    hash: `#${email.id}`,
    recipient: email.toName ? `${email.toName} · ${email.to}` : email.to,
    sentAt: email.sentAt,
    title: email.subject,
    detail: email.attachments.length > 0 ? "PDF attached" : "",
  };
}

function describePush(push) {
  const platforms = push.devices.map((device) =>
    device.platform === "ios" ? "iPhone" : "Android",
  );
  return {
    recipient: platforms.join(", "),
    sentAt: push.sentAt,
    title: push.title,
    detail: push.body,
  };
}

function createRow({ hash, recipient, sentAt, title, detail }) {
  const row = getElement("message-row").content.cloneNode(true);
  if (hash) row.querySelector("a").href = hash;
  row.querySelector(".recipient").textContent = recipient;
  row.querySelector("time").textContent = timeFormat.format(new Date(sentAt));
  row.querySelector("strong").textContent = title;
  row.querySelector(".detail").textContent = detail;
  return row;
}

function renderList() {
  const query = getElement("search").value.trim().toLowerCase();
  const messages = getElement("emails-tab").checked
    ? emails.map(describeEmail)
    : pushes.map(describePush);
  const matches = messages.filter(({ recipient, title, detail }) =>
    `${recipient} ${title} ${detail}`.toLowerCase().includes(query),
  );
  getElement("messages").replaceChildren(...matches.reverse().map(createRow));
  getElement("empty").hidden = matches.length > 0;
  markSelectedRow();
}

function markSelectedRow() {
  for (const link of document.querySelectorAll(".row[href]")) {
    link.ariaCurrent = String(link.hash === location.hash);
  }
}

function renderSelectedEmail() {
  const email = emails.find(({ id }) => `#${id}` === location.hash);
  getElement("email").hidden = !email;
  getElement("placeholder").hidden = Boolean(email);
  markSelectedRow();
  if (!email) return;

  const [attachment] = email.attachments;
  getElement("subject").textContent = email.subject;
  getElement("addresses").textContent =
    `From ${email.fromName ?? "Curbsign"} to ${email.to}`;
  Object.assign(getElement("attachment"), {
    hidden: !attachment,
    href: attachment?.url ?? "",
    textContent: attachment?.fileName,
  });
  // Navigating the existing frame would add an entry to the browser's history.
  const frame = getElement("content").cloneNode();
  frame.srcdoc = `${email.html}<base target="_blank">`;
  getElement("content").replaceWith(frame);
}

async function fetchJson(path) {
  const response = await fetch(path);
  return response.json();
}

async function refreshMessages() {
  const previousIds = [emails.at(-1)?.id, pushes.at(-1)?.sentAt].join();
  [emails, pushes] = await Promise.all([
    fetchJson("/dev/emails"),
    fetchJson("/dev/pushes"),
  ]);
  // Rendering resets the focus and the open email's scroll position.
  if (previousIds === [emails.at(-1)?.id, pushes.at(-1)?.sentAt].join()) return;
  renderList();
  renderSelectedEmail();
}

async function pollMessages() {
  try {
    await refreshMessages();
    getElement("offline").hidden = true;
  } catch {
    getElement("offline").hidden = false;
  }
  setTimeout(pollMessages, POLL_INTERVAL_MS);
}

getElement("tabs").addEventListener("change", renderList);
getElement("search").addEventListener("input", renderList);
window.addEventListener("hashchange", renderSelectedEmail);
renderList();
pollMessages();
