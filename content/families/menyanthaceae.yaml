scientific_name: Menyanthaceae
synonyms: []
common_names:
  de: Fieberkleegewächse
  en: Bogbean family
intro:
  de: >-
    Die etwa sechzig Sumpf- und Wasserpflanzen dieser Familie zählte man früher zu den Enziangewächsen,
    mit denen sie Bitterstoffe gemeinsam haben. Ihre Blätter sind jedoch wechselständig, und tatsächlich
    stehen sie den Korbblütlern näher. In Mitteleuropa wachsen der Fieberklee und die gelb blühende
    Seekanne, die mit ihren Schwimmblättern einer kleinen Seerose gleicht.
  en: >-
    The sixty or so marsh and water plants of this family were once included in the gentians,
    with which they share bitter compounds. Their leaves are alternate, however, and they are
    in fact closer to the composites. Central Europe has Bogbean and the yellow Fringed Water-lily,
    whose floating leaves resemble those of a small true water-lily.
features:
  - organ: habitat
    de: Sumpf- oder Wasserpflanzen mit kriechendem Rhizom
    en: Marsh or water plants with a creeping rhizome
  - organ: flower
    de: Fünf verwachsene Kronblätter, bärtig oder gefranst
    en: Five fused petals, bearded or fringed
  - organ: leaf
    de: Blätter dreizählig oder rundlich schwimmend, am Grund scheidig
    en: Leaves trifoliate or round and floating, sheathing at the base
