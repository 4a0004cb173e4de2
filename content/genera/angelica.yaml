scientific_name: Angelica
family: Apiaceae
common_names:
  de: Engelwurzen
  en: Angelicas
intro:
  de: >-
    Stattliche Doldenblütler feuchter Standorte mit rund hundert Arten auf der Nordhalbkugel.
    Viele blühen nur einmal im Leben. Ihr Saft enthält Furocumarine, die die Haut gegen Sonnenlicht
    empfindlich machen.
  en: >-
    Stately umbellifers of damp places, with about a hundred species in the northern hemisphere.
    Many flower only once in their lives. Their sap contains furanocoumarins, which make skin
    sensitive to sunlight.
features:
  - organ: leaf
    de: Blätter mehrfach gefiedert, mit breiten Fiedern und bauchigen Scheiden
    en: Leaves repeatedly pinnate, with broad leaflets and inflated sheaths
  - organ: fruit
    de: Früchte flach, mit klaffenden Randflügeln
    en: Fruits flat, with gaping marginal wings
