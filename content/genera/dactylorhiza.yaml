scientific_name: Dactylorhiza
family: Orchidaceae
common_names:
  de: Fingerwurzen
  en: Marsh- and spotted-orchids
intro:
  de: >-
    Formenreiche, leicht bastardierende Orchideen vor allem feuchter Wiesen und Moore. Der Name
    bezieht sich auf die fingerförmig geteilten Knollen; oberirdisch trennen sie Tragblätter und
    Beblätterung von den Knabenkräutern der Gattung Orchis.
  en: >-
    Variable, freely hybridising orchids chiefly of damp meadows and mires. The name refers to
    the finger-like lobes of the tubers; above ground, their bracts and leafy stems separate them
    from Orchis.
features:
  - organ: flower
    de: Tragblätter krautig, Lippe gemustert und gespornt
    en: Bracts leafy, lip patterned and spurred
  - organ: leaf
    de: Blätter am Stängel verteilt, oft gefleckt
    en: Leaves spaced along the stem, often spotted
