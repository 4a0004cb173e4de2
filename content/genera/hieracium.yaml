scientific_name: Hieracium
family: Asteraceae
common_names:
  de: Habichtskräuter
  en: Hawkweeds
intro:
  de: >-
    Eine der formenreichsten Gattungen Europas: Samenbildung ohne Befruchtung hat Tausende von
    Kleinarten hervorgebracht. Die oft Ausläufer treibenden Mausohr-Habichtskräuter stehen heute
    vielfach als Pilosella für sich. Zum Bestimmen achtet man auf einfache Haare, Drüsen und Sternhaare.
  en: >-
    One of Europe's most varied genera: seed formed without fertilisation has produced thousands
    of microspecies. The often stoloniferous mouse-ear hawkweeds are now widely separated as Pilosella.
    Identification depends on simple hairs, glands and star-shaped hairs.
features:
  - organ: fruit
    de: Früchte walzlich, oben gestutzt, nie geschnäbelt
    en: Fruits cylindrical, cut off at the top, never beaked
  - organ: fruit
    de: Pappus schmutzig weiß, brüchig, ungefiedert
    en: Pappus dirty white, brittle, simple
  - organ: flower
    de: Nur Zungenblüten, Hülle meist dachziegelig
    en: Strap florets only, bracts usually overlapping
