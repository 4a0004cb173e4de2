scientific_name: Vinca
family: Apocynaceae
common_names:
  de: Immergrün
  en: Periwinkles
intro:
  de: >-
    Die wenigen Arten sind kriechende Stauden und Halbsträucher Europas und Westasiens, die oft
    als Bodendecker gepflanzt werden. Neben der kleinen Art verwildert in milden Lagen Vinca major
    mit größeren, am Rand bewimperten Blättern.
  en: >-
    The few species are trailing perennials and subshrubs of Europe and western Asia, often planted
    as ground cover. Besides the lesser species, Vinca major, with larger, fringed leaves, runs
    wild in mild districts.
features:
  - organ: flower
    de: Blüten einzeln, groß, stieltellerförmig, mit schiefen Zipfeln
    en: Flowers solitary, large, salver-shaped, with lopsided lobes
  - organ: fruit
    de: Samen ohne Haarschopf
    en: Seeds without a plume
