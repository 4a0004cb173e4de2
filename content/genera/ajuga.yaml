scientific_name: Ajuga
family: Lamiaceae
common_names:
  de: Günsel
  en: Bugles
intro:
  de: >-
    Günsel sind niedrige Kräuter der Wiesen, Weiden und lichten Wälder, meist mit dichten, blauen,
    beblätterten Blütenkerzen. Die Arten trennt man nach Ausläufern, Stängelbehaarung und Tragblättern;
    wo sie zusammentreffen, bilden sie leicht Bastarde.
  en: >-
    Bugles are low herbs of meadows, pastures and open woods, mostly with dense, blue, leafy flower
    spikes. The species are separated by runners, stem hairs and bracts, and they hybridise readily
    where they meet.
features:
  - organ: flower
    de: Oberlippe winzig, Unterlippe dreilappig
    en: Upper lip minute, lower lip three-lobed
  - organ: flower
    de: Krone nach dem Verblühen bleibend, innen mit Haarring
    en: Corolla persisting after flowering, with a hair ring inside
