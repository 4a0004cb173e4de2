scientific_name: Orchis
family: Orchidaceae
common_names:
  de: Knabenkräuter
  en: Orchis orchids
intro:
  de: >-
    Die namengebende Gattung der Familie wächst mit zwei ungeteilten Knollen in Magerwiesen und
    lichten Wäldern. Ihre Blüten sind meist nektarlos. Einige Arten werden heute zu Anacamptis
    oder Neotinea gestellt.
  en: >-
    The genus that gives the family its name grows from two undivided tubers in poor meadows and
    open woods. Its flowers mostly lack nectar. Some species are now placed in Anacamptis or Neotinea.
features:
  - organ: flower
    de: Tragblätter häutig, Lippe gespornt und meist gelappt
    en: Bracts membranous, lip spurred and usually lobed
  - organ: leaf
    de: Blätter am Grund gehäuft, die oberen scheidig
    en: Leaves crowded at the base, the upper sheathing
