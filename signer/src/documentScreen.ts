import type { Field } from "@/api/generated/types.gen";
import { getRoleColor } from "@/services/roles";
import { GuidePanel } from "./panels/guidePanel";
import { mountTopBar } from "./panels/topBar";
import { createWelcomePanel } from "./panels/welcomePanel";
import type { SessionStore } from "./sessionStore";
import { openMenuSheet } from "./sheets/menuSheet";
import { Guide } from "./signing/guide";
import { loadProgress, saveProgress } from "./signing/progressStorage";
import { SigningForm } from "./signing/signingForm";
import { createBanner } from "./ui/components";
import { createElement, getElement, setChildren } from "./ui/dom";
import { trackVisualViewport } from "./ui/visualViewport";
import { Viewer } from "./viewer/viewer";

/** The hexadecimal alpha channel of a field's background: 12%. */
const TINT_ALPHA = "1f";

/** Connects the document, the top bar and the panels of a party who has not signed yet. */
export class DocumentScreen {
  private readonly form: SigningForm;
  private readonly viewer: Viewer;
  private readonly guide: Guide;
  private readonly guidePanel: GuidePanel;
  private readonly welcomePanel: ReturnType<typeof createWelcomePanel>;
  private readonly updateTopBar: ReturnType<typeof mountTopBar>;

  constructor(private readonly store: SessionStore) {
    const { session } = store;
    const showFirstPage = (): void => this.viewer.showFirstPage();
    this.form = new SigningForm(session.fields, loadProgress(session));
    this.viewer = new Viewer(
      session.pages,
      getElement("first-page-image"),
      this.form,
      {
        onFieldTap: (field, isAmbiguous) =>
          this.handleFieldTap(field, isAmbiguous),
        onViewChange: () => this.updatePosition(),
      },
    );
    this.guide = new Guide(this.form, session.signer.name, this.viewer);
    this.guidePanel = new GuidePanel(this.guide, store, showFirstPage);
    this.welcomePanel = createWelcomePanel(store, this.form.steps.length, () =>
      this.startSigning(),
    );
    this.updateTopBar = mountTopBar({
      title: session.title,
      pageCount: session.pages.length,
      onToggleZoom: () => this.viewer.toggleZoom(),
      onOpenMenu: () => openMenuSheet(store, showFirstPage),
    });
  }

  show(): void {
    const { form, store, viewer } = this;
    const main = getElement("main");
    const color = getRoleColor(store.session.signer);
    main.style.setProperty("--party", color);
    main.style.setProperty("--party-tint", color + TINT_ALPHA);
    const panel = form.hasConsented ? this.guidePanel : this.welcomePanel;
    setChildren(main, panel.element, viewer.element);
    viewer.element.append(createOfflineBanner(store));
    trackVisualViewport();
    this.render();

    // Until page 1 has loaded, the web font would compete with it for bandwidth.
    void viewer.start().then(() => document.body.classList.add("has-web-font"));
    if (form.hasConsented) this.guide.goToStep(form.progress.stepIndex);

    form.subscribe(() => {
      if (store.session.state !== "signing") return;
      saveProgress(store.session, form.progress);
      this.render();
    });
    store.subscribe(({ state, pages }) => {
      if (state !== "signing" || store.isOffline) return;
      viewer.updatePages(pages);
      this.render();
    });
  }

  private render(): void {
    const { session, isLocalized } = this.store;
    this.viewer.updateFields(isLocalized ? session.dateText : "");
    if (this.form.hasConsented) this.guidePanel.update();
  }

  private startSigning(): void {
    this.welcomePanel.element.replaceWith(this.guidePanel.element);
    this.form.giveConsent();
    this.guide.goToStep(0);
    this.guidePanel.focus();
  }

  private handleFieldTap(field: Field, isAmbiguous: boolean): void {
    const isFirstTap = !this.form.hasConsented;
    if (isFirstTap) {
      if (!this.welcomePanel.requireConsent()) return;
      this.startSigning();
    }
    if (isFirstTap || isAmbiguous)
      this.guide.goToStep(this.form.getStepIndex(field));
    else this.guide.activateField(field);
    if (field.type === "text") this.guidePanel.focus();
  }

  private updatePosition(): void {
    const pageNumber = this.viewer.getCurrentPageNumber();
    const { isZoomedIn } = this.viewer;
    // The welcome panel makes room for a signer who reads before consenting.
    const isReading = pageNumber > 1 || isZoomedIn;
    this.welcomePanel.element.classList.toggle("is-compact", isReading);
    this.updateTopBar({
      showsTitle: isReading || this.form.hasConsented,
      pageNumber,
      isZoomedIn,
    });
  }
}

function createOfflineBanner(store: SessionStore): HTMLElement {
  const banner = createBanner(
    "warning",
    "wifi-off",
    "You’re offline. Reconnect to finish.",
  );
  const liveRegion = createElement("div", {
    class: "offline-banner",
    "aria-live": "polite",
  });
  store.subscribe(() => {
    if (!store.isOffline) banner.remove();
    else if (!banner.isConnected) liveRegion.append(banner);
  });
  return liveRegion;
}
