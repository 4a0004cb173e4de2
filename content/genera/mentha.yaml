scientific_name: Mentha
family: Lamiaceae
common_names:
  de: Minzen
  en: Mints
intro:
  de: >-
    Minzen sind stark duftende Ausläuferstauden feuchter Böden. Sie kreuzen sich leicht, und die
    oft unfruchtbaren Bastarde halten sich vegetativ. Zum Bestimmen prüft man zuerst, ob die Blüten
    in Ähren, Köpfen oder Blattachseln stehen.
  en: >-
    Mints are strongly scented, running perennials of damp soil. They cross easily, and the often
    sterile hybrids persist vegetatively. To identify one, first check whether the flowers stand
    in spikes, heads or leaf axils.
features:
  - organ: flower
    de: Blüten klein, fast regelmäßig vierzipflig, mit vier Staubblättern
    en: Flowers small, almost regularly four-lobed, with four stamens
  - organ: leaf
    de: Blätter zerrieben kräftig und kühl aromatisch
    en: Leaves with a strong, cool aroma when crushed
