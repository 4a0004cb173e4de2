id: 734
scientific_name: Tanacetum vulgare
author: L.
synonyms: [Chrysanthemum vulgare]
common_names:
  de: Rainfarn
  de_ch: Rainfarn
  en: Tansy
levels: [BRONZE, SILVER]
height_cm: [50, 130]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Das oft thujonreiche ätherische Öl ist giftig und kann Hautallergien auslösen; ähnlich ist
    das lebergiftige Jakobs-Greiskraut, das Zungenblüten hat.
  en: >-
    The essential oil, often rich in thujone, is poisonous and can cause skin allergies; the liver-damaging
    Common Ragwort is similar but has rays.
key_features:
  - organ: flower
    de: Goldgelbe, knopfförmige Köpfchen ohne Zungen in flachem Schirm
    en: Golden, button-like rayless heads in a flat cluster
  - organ: leaf
    de: Blätter farnartig gefiedert, drüsig punktiert, streng würzig
    en: Leaves fern-like, gland-dotted, pungently aromatic
morphology:
  de: >-
    Die zähen, kantigen, oft braunroten Stängel stehen in Gruppen. Die dunkelgrünen Blätter sind
    fiederschnittig mit jederseits acht bis zwölf lanzettlichen, eingeschnitten gesägten Abschnitten
    und riechen kampferartig. Die etwa 1 cm breiten, oben flachen Köpfchen bestehen nur aus dicht
    gepackten Röhrenblüten und bilden eine ebene Doldenrispe.
  en: >-
    The tough, angled, often brownish-red stems stand in groups. The dark green leaves are cut
    into eight to twelve lanceolate, deeply serrate segments on each side and smell of camphor.
    The flat-topped heads, about 1 cm wide, consist only of tightly packed tubular florets and
    form a level corymb.
facts:
  de: >-
    Der Name beschreibt Standort und Laub, denn die Pflanze wächst an Rainen und trägt farnähnliche
    Blätter. Seidenbienen sammeln ihren Pollen. Die braunen Fruchtstände bleiben als Wintersteher
    bis zum Frühjahr erhalten.
  en: >-
    Its German name, 'verge fern', describes both habitat and foliage. Plasterer bees gather its
    pollen. The brown fruiting stems remain standing through winter and shed their fruits little
    by little.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnate, pinnately_lobed]
  foliage_type: [feathery, ladder_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  leaflet_count: [10_to_20, over_20]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [scales]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
