scientific_name: Cicerbita
family: Asteraceae
common_names:
  de: Milchlattiche
  en: Blue sow-thistles
intro:
  de: >-
    Hohe, milchende Stauden der Gebirge Europas und Asiens. Sie stehen den Lattichen so nahe,
    dass manche Floren sie dort einreihen, haben aber ungeschnäbelte Früchte. Ihre blauen Köpfe
    fallen in Hochstaudenfluren auf.
  en: >-
    Tall, milky perennials of the mountains of Europe and Asia. They are so close to the lettuces
    that some floras merge them, but their fruits lack a beak. The blue heads stand out in tall-herb
    vegetation.
features:
  - organ: flower
    de: Blaue bis violette Köpfe aus Zungenblüten
    en: Blue to violet heads of strap florets
  - organ: leaf
    de: Blätter groß, leierförmig, mit breitem Endabschnitt
    en: Leaves large, lyre-shaped, with a broad end lobe
  - organ: fruit
    de: Früchte ungeschnäbelt, mit einfachem Haarpappus
    en: Fruits beakless, with a pappus of simple hairs
