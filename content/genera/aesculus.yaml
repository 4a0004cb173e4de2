scientific_name: Aesculus
family: Sapindaceae
common_names:
  de: Rosskastanie
  en: Horse-chestnuts
intro:
  de: >-
    Die stattlichen Park- und Alleebäume stammen vom Balkan, aus Asien und Nordamerika. Neben
    der weiß blühenden Art wird oft ein rot blühender Bastard gepflanzt. Die Kastanien sind hier
    Samen, keine Nüsse, und giftig.
  en: >-
    These stately park and avenue trees come from the Balkans, Asia and North America. A red-flowered
    hybrid is often planted besides the white species. The conkers are seeds, not nuts, and are
    poisonous.
features:
  - organ: leaf
    de: Blätter gegenständig und gefingert
    en: Leaves opposite and digitate
  - organ: flower
    de: Blüten zweiseitig symmetrisch, in aufrechten Rispen
    en: Flowers bilaterally symmetrical, in upright panicles
