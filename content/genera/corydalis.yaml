scientific_name: Corydalis
family: Papaveraceae
common_names:
  de: Lerchensporn
  en: Corydalises
intro:
  de: >-
    Die heimischen Arten sind Frühjahrsgeophyten mit Knolle, die im Mai schon wieder verschwinden.
    Zur Bestimmung achtet man auf die Form der Tragblätter und auf ein Schuppenblatt am Stängelgrund.
  en: >-
    The native species are tuberous spring geophytes that have vanished again by May. To identify
    them, look at the shape of the bracts and for a scale leaf at the base of the stem.
features:
  - organ: flower
    de: Blüten zweiseitig symmetrisch, deutlich gespornt
    en: Flowers bilateral, distinctly spurred
  - organ: fruit
    de: Mehrsamige, schotenförmige Kapsel
    en: Many-seeded, pod-like capsule
